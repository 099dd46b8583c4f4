import { findEntity } from '../entities';
import type { Routes } from '../types';

export const gatewayRoutes: Routes = {
  updateGateway: {
    method: 'patch',
    url: '/gateways/{gatewayId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.gateways, path.gatewayId), body),
  },
  removeGateway: {
    method: 'delete',
    url: '/gateways/{gatewayId}',
    handleRequest: ({ path }, data) => {
      data.gateways = data.gateways.filter(({ id }) => id !== path.gatewayId);
      data.devices = data.devices.filter(({ gatewayId }) => gatewayId !== path.gatewayId);
    },
  },
};
