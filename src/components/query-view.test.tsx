import { act, fireEvent, screen } from '@testing-library/react-native';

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

  it('keeps the error during a background refetch', async () => {
    const { api, queryClient } = await renderSiteNames({
      prepareApi: (api) => api.fail('listSites', SERVER_ERROR),
    });
    await screen.findByText(/The server has a problem/);

    api.delay('listSites');
    void queryClient.refetchQueries();
    await act(() => new Promise((resolve) => setTimeout(resolve)));

    expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
  });

  it('marks Retry as busy until the response arrives', async () => {
    const { api } = await renderSiteNames({
      prepareApi: (api) => api.fail('listSites', SERVER_ERROR),
    });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.delay('listSites');
    fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Retry', busy: true })).toBeOnTheScreen();
  });

  it('explains that nothing is cached when offline', async () => {
    await renderSiteNames({ hasNetwork: false });

    expect(await screen.findByText(/It loads when you reconnect/)).toBeOnTheScreen();
  });
});
