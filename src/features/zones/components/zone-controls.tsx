import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { ZoneArtwork } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';
import { AddLightCard } from '@/features/zones/components/add-light-card';
import { LightsCard } from '@/features/zones/components/lights-card';
import { ModeSelector } from '@/features/zones/components/mode-selector';
import { ZoneReadings } from '@/features/zones/components/zone-readings';
import { useIsOnline } from '@/lib/connection';

export function ZoneControls({ zone }: { zone: Zone }) {
  const isOnline = useIsOnline();
  const { sendCommand, pendingCommand, isPending, isDisabled } = useCommand();
  const displayedLevel = useSharedValue(zone.lights.level);
  const hasLights = zone.lights.count > 0;

  return (
    <>
      <View className="items-center">
        <ZoneArtwork
          kind={zone.artwork}
          width={264}
          level={hasLights ? displayedLevel : 0}
          hasHalo
          isStale={!isOnline}
        />
      </View>
      <ZoneReadings zone={zone} />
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
