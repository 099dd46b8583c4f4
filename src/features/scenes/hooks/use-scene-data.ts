import type { Device, Scene, Zone } from '@/api/generated';
import { useDevices } from '@/features/devices/hooks/use-devices';
import { isSceneDevice } from '@/features/scenes/device-settings';
import { useScenes } from '@/features/scenes/hooks/use-scenes';
import { useZones } from '@/features/zones/hooks/use-zones';
import { combineQueries } from '@/lib/combine-queries';

export type SceneData = { scenes: Scene[]; zones: Zone[]; devices: Device[] };

/** Combines a site's scenes, its zones and the devices that scenes can set, for `<QueryView>`. */
export function useSceneData(siteId: string) {
  const queries = [useScenes(siteId), useZones(siteId), useDevices(siteId)] as const;
  const [{ data: scenes }, { data: zones }, { data: devices }] = queries;
  const data: SceneData | undefined = scenes &&
    zones &&
    devices && { scenes, zones, devices: devices.filter(isSceneDevice) };

  return combineQueries(queries, data);
}
