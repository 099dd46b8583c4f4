import type { OccupancyHeatmap } from '@/api/generated';

import type { Routes } from '../types';

/** `getShare` receives `weekday` 0 for Sunday. */
export function buildOccupancyHeatmap(
  getShare: (weekday: number, hour: number) => number | null = () => null,
): OccupancyHeatmap {
  return {
    shares: Array.from({ length: 7 }, (_row, weekday) =>
      Array.from({ length: 24 }, (_cell, hour) => getShare(weekday, hour)),
    ),
  };
}

export const heatmapRoutes: Routes = {
  getOccupancyHeatmap: {
    method: 'get',
    url: '/sites/{siteId}/occupancy-heatmap',
    handleRequest: () => buildOccupancyHeatmap(),
  },
};
