import type { Scene } from '@/api/generated';

import { findEntity, generateId, insertEntity, SITE_ID } from '../entities';
import type { Routes } from '../types';

export function buildScene(overrides: Partial<Scene> = {}): Scene {
  return {
    id: generateId('scene'),
    siteId: SITE_ID,
    name: 'Presentation',
    icon: 'presentation',
    actions: [{ deviceId: generateId('device'), action: 'dim', value: { level: 30 } }],
    ...overrides,
  };
}

export const sceneRoutes: Routes = {
  listScenes: {
    method: 'get',
    url: '/sites/{siteId}/scenes',
    handleRequest: ({ path }, data) => data.scenes.filter(({ siteId }) => siteId === path.siteId),
  },
  createScene: {
    method: 'post',
    url: '/sites/{siteId}/scenes',
    handleRequest: ({ path, body }, data) =>
      insertEntity(data.scenes, buildScene({ ...path, ...body })),
  },
  updateScene: {
    method: 'put',
    url: '/scenes/{sceneId}',
    handleRequest: ({ path, body }, data) =>
      Object.assign(findEntity(data.scenes, path.sceneId), body),
  },
  deleteScene: {
    method: 'delete',
    url: '/scenes/{sceneId}',
    handleRequest: ({ path }, data) => {
      data.scenes = data.scenes.filter((scene) => scene.id !== path.sceneId);
    },
  },
  listSceneRuns: {
    method: 'get',
    url: '/sites/{siteId}/scene-runs',
    handleRequest: (_request, data) => data.commands.filter(({ action }) => action === 'scene'),
  },
};
