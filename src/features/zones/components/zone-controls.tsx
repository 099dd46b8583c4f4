import { useSharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { AddLightCard } from '@/features/zones/components/add-light-card';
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
      {hasLights ? (
        <LightsCard zone={zone} displayedLevel={displayedLevel} />
      ) : (
        <AddLightCard zone={zone} />
      )}
      <ZoneActivityLink zone={zone} />
    </>
  );
}
