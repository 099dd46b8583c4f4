import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { ConstantLightCard } from '@/features/automation/components/constant-light-card';
import { VacancyTimeoutCard } from '@/features/automation/components/vacancy-timeout-card';
import { CamerasShortcut } from '@/features/cameras/components/cameras-shortcut';
import { AirconCard } from '@/features/climate/components/aircon-card';
import { OccupancyShortcut } from '@/features/occupancy/components/occupancy-shortcut';
import { ScenesShortcut } from '@/features/scenes/components/scenes-shortcut';
import { SchedulesShortcut } from '@/features/schedules/components/schedules-shortcut';
import { AddLightCard } from '@/features/zones/components/add-light-card';
import { AntitheftNotice } from '@/features/zones/components/antitheft-notice';
import { LightsCard } from '@/features/zones/components/lights-card';
import { ModeSelector } from '@/features/zones/components/mode-selector';
import { ZoneActivityLink } from '@/features/zones/components/zone-activity-link';
import { ZoneHero } from '@/features/zones/components/zone-hero';

export function ZoneControls({ zone }: { zone: Zone }) {
  const displayedLevel = useSharedValue(zone.lights.level);
  const hasLights = zone.lights.count > 0;

  return (
    <>
      <ZoneHero zone={zone} level={hasLights ? displayedLevel : 0} />
      <ModeSelector zone={zone} />
      <AntitheftNotice zone={zone} />
      {hasLights ? (
        <LightsCard zone={zone} displayedLevel={displayedLevel} />
      ) : (
        <AddLightCard zone={zone} />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <SchedulesShortcut zone={zone} />
        </View>
        <View className="flex-1">
          <ScenesShortcut zone={zone} />
        </View>
      </View>
      <AirconCard zone={zone} />
      <ConstantLightCard zone={zone} />
      <VacancyTimeoutCard zone={zone} />
      <OccupancyShortcut zone={zone} />
      <CamerasShortcut zone={zone} />
      <ZoneActivityLink zone={zone} />
    </>
  );
}
