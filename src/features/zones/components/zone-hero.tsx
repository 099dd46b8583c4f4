import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { ZoneArtwork } from '@/components/ui';
import { ZoneReadings } from '@/features/zones/components/zone-readings';
import { useIsOnline } from '@/lib/connection';

/** A zone's full-size artwork, lit to `level`, above its live readings. */
export function ZoneHero({ zone, level }: { zone: Zone; level: number | SharedValue<number> }) {
  const isOnline = useIsOnline();

  return (
    <>
      <View className="items-center">
        <ZoneArtwork kind={zone.artwork} width={264} level={level} hasHalo isStale={!isOnline} />
      </View>
      <ZoneReadings zone={zone} />
    </>
  );
}
