import { screen } from '@testing-library/react-native';

import { OfflineDeviceBanner } from '@/features/devices/components/offline-device-banner';
import { renderScreen } from '@/lib/test-utils';
import { buildDevice, buildGateway } from '@dev/fake-api';

test.each([
  ['online', /^Check its power or battery/],
  ['offline', /^“Main gateway” is offline/],
])('with its gateway %s, the advice is %s', async (status, expectedAdvice) => {
  const gateway = buildGateway({ status });
  const device = buildDevice({ state: 'offline', gatewayId: gateway.id });

  await renderScreen(<OfflineDeviceBanner device={device} />, { data: { gateways: [gateway] } });

  expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
});
