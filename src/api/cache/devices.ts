import type { QueryClient } from '@tanstack/react-query';

import { mergeEntities, updateList } from '@/api/cache/update-query';
import type { Device, Gateway } from '@/api/generated';
import { listDevicesOptions, listGatewaysOptions } from '@/api/generated/@tanstack/react-query.gen';

export function storeDevices(queryClient: QueryClient, siteId: string, devices: Device[]): void {
  updateList(queryClient, listDevicesOptions({ path: { siteId } }), (cached) =>
    mergeEntities(cached, devices).filter((device) => device.state !== 'removed'),
  );
}

export function storeGateway(queryClient: QueryClient, gateway: Gateway): void {
  updateList(queryClient, listGatewaysOptions({ path: { siteId: gateway.siteId } }), (cached) =>
    mergeEntities(cached, [gateway]),
  );
}

/** Removes a gateway together with its devices. */
export function removeGateway(queryClient: QueryClient, siteId: string, gatewayId: string): void {
  updateList(queryClient, listGatewaysOptions({ path: { siteId } }), (gateways) =>
    gateways.filter((gateway) => gateway.id !== gatewayId),
  );
  updateList(queryClient, listDevicesOptions({ path: { siteId } }), (devices) =>
    devices.filter((device) => device.gatewayId !== gatewayId),
  );
}
