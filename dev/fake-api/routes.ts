import { accessRoutes } from './features/access';
import { alertRoutes } from './features/alerts';
import { authRoutes, buildUser } from './features/auth';
import { commandRoutes } from './features/commands';
import { deviceDetailRoutes } from './features/device-detail';
import { deviceRoutes } from './features/devices';
import { energyRoutes } from './features/energy';
import { gatewayRoutes } from './features/gateways';
import { grantRoutes } from './features/grants';
import { groupRoutes } from './features/groups';
import { heatmapRoutes } from './features/heatmap';
import { invitationRoutes } from './features/invitations';
import { notificationRoutes } from './features/notifications';
import { occupancyRoutes } from './features/occupancy';
import { peopleRoutes } from './features/people';
import { sceneRoutes } from './features/scenes';
import { scheduleRoutes } from './features/schedules';
import { buildSite, buildTimezone, siteRoutes } from './features/sites';
import { zoneRoutes } from './features/zones';
import type { FakeData, OperationId, Routes } from './types';

export const routes: Routes = {
  ...authRoutes,
  ...siteRoutes,
  ...invitationRoutes,
  ...zoneRoutes,
  ...deviceRoutes,
  ...deviceDetailRoutes,
  ...gatewayRoutes,
  ...commandRoutes,
  ...grantRoutes,
  ...groupRoutes,
  ...accessRoutes,
  ...peopleRoutes,
  ...sceneRoutes,
  ...scheduleRoutes,
  ...alertRoutes,
  ...notificationRoutes,
  ...occupancyRoutes,
  ...energyRoutes,
  ...heatmapRoutes,
};

export function buildDefaultData(): FakeData {
  return {
    user: buildUser(),
    timezones: [buildTimezone()],
    sites: [buildSite()],
    zones: [],
    gateways: [],
    devices: [],
    commands: [],
    grants: [],
    groups: [],
    doors: [],
    accessEvents: [],
    memberships: [],
    scenes: [],
    schedules: [],
    closedDays: [],
    alerts: [],
  };
}

export function matchRoute(method: string | undefined, pathname: string) {
  for (const [operationId, route] of Object.entries(routes)) {
    const pattern = route.url.replace(/{(\w+)}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(pathname);
    if (match && route.method === method) {
      return { operationId: operationId as OperationId, path: { ...match.groups } };
    }
  }
  throw new Error(`No fake route matches method "${method}" and path "${pathname}".`);
}
