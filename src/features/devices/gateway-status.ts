import type { Gateway } from '@/api/generated';

export type GatewayStatus = Gateway['status'] | 'waiting';

/** The server reports a gateway that has never connected as offline, with no `lastSeenAt`. */
export function getGatewayStatus(gateway: Gateway): GatewayStatus {
  return gateway.lastSeenAt === null ? 'waiting' : gateway.status;
}
