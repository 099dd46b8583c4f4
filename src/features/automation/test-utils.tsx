import { act, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { Device, Zone } from '@/api/generated';
import { useZone } from '@/features/zones/hooks/use-zones';
import { renderScreen } from '@/lib/test-utils';
import { buildDevice, type FakeApi } from '@dev/fake-api';

type CardComponent = ComponentType<{ zone: Zone }>;

function ZoneCardHost({ Card, zone }: { Card: CardComponent; zone: Zone }) {
  const { data } = useZone(zone.siteId, zone.id);
  return data ? <Card zone={data} /> : null;
}

/** Advances the fake timers past the debounce delay. */
export function advancePastDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

export const getSwitch = (name: string) => screen.getByRole('switch', { name });
export const getZoneUpdates = (api: FakeApi) =>
  api.getRequests('updateZone').map(({ body }) => body);

/** Renders `Card` with the cached copy of `zone`. Requires fake timers. */
export async function renderZoneCard(
  Card: CardComponent,
  zone: Zone,
  deviceOverrides: Partial<Device>[] = [],
) {
  const devices = deviceOverrides.map((overrides) =>
    buildDevice({ zoneId: zone.id, ...overrides }),
  );
  const app = await renderScreen(<ZoneCardHost Card={Card} zone={zone} />, {
    data: { zones: [zone], devices },
  });
  // The card mounts when the zones load, and then requests the devices.
  await act(() => jest.advanceTimersByTimeAsync(10));
  await act(() => jest.advanceTimersByTimeAsync(10));
  return app;
}
