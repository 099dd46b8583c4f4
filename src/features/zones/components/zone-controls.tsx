import { useSharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { useCommand } from '@/features/commands/hooks/use-command';
import { AddLightCard } from '@/features/zones/components/add-light-card';
import { LightsCard } from '@/features/zones/components/lights-card';
import { ModeSelector } from '@/features/zones/components/mode-selector';
import { ZoneHero } from '@/features/zones/components/zone-hero';

export function ZoneControls({ zone }: { zone: Zone }) {
  const { sendCommand, pendingCommand, isPending, isDisabled } = useCommand();
  const displayedLevel = useSharedValue(zone.lights.level);
  const hasLights = zone.lights.count > 0;

  return (
    <>
      <ZoneHero zone={zone} level={hasLights ? displayedLevel : 0} />
      <ModeSelector
        value={pendingCommand?.value?.mode ?? zone.mode}
        onChange={(mode) => sendCommand({ zoneId: zone.id, action: 'mode', value: { mode } })}
        isLoading={isPending}
        isDisabled={isDisabled}
      />
      {hasLights ? (
        <LightsCard zone={zone} displayedLevel={displayedLevel} />
      ) : (
        <AddLightCard zone={zone} />
      )}
    </>
  );
}
