import { fireEvent, screen } from '@testing-library/react-native';

import { renderSiteNames } from '@/components/query-test-utils';
import { buildApiError } from '@dev/fake-api';

const SERVER_ERROR = buildApiError(500, 'error');

describe('QueryView', () => {
  it('shows the skeleton while loading', async () => {
    await renderSiteNames({ prepareApi: (api) => api.delay('listSites') });

    expect(screen.getByText('Skeleton')).toBeOnTheScreen();
  });

  it('shows an error and loads the data on Retry', async () => {
    const { api } = await renderSiteNames({
      prepareApi: (api) => api.fail('listSites', SERVER_ERROR),
    });
    await screen.findByText(/The server has a problem/);

    api.restore('listSites');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Shop A')).toBeOnTheScreen();
  });

  it('explains that nothing is cached when offline', async () => {
    await renderSiteNames({ hasNetwork: false });

    expect(await screen.findByText(/It loads when you reconnect/)).toBeOnTheScreen();
  });
});
