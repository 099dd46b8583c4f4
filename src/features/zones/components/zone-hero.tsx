import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Zone } from '@/api/generated';
import { ZoneArtwork } from '@/components/ui';
import { ZoneReadings } from '@/features/zones/components/zone-readings';
import { useIsEveryLightOffline } from '@/features/zones/hooks/use-is-every-light-offline';
import { useIsOnline } from '@/lib/connection';

const REGULAR_MIN_HEIGHT = 740;

/** A zone's artwork, lit to `level`, above its live readings. */
export function ZoneHero({ zone, level }: { zone: Zone; level: number | SharedValue<number> }) {
  const isOnline = useIsOnline();
  const isEveryLightOffline = useIsEveryLightOffline(zone);
  // On a small phone, the full size would push the dimmer off the first screen.
  const width = useWindowDimensions().height < REGULAR_MIN_HEIGHT ? 200 : 264;

  return (
    <>
      <View className="items-center">
        <ZoneArtwork
          kind={zone.artwork}
          width={width}
          level={level}
          hasHalo
          isStale={!isOnline || isEveryLightOffline}
        />
      </View>
      <ZoneReadings zone={zone} />
    </>
  );
}
