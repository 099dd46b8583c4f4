import { useWindowDimensions, View } from 'react-native';

import type { Door } from '@/api/generated';
import { Card, DeviceImage, Text } from '@/components/ui';
import { DoorStatusText } from '@/features/access/components/door-status-text';
import { OpenDoorButton } from '@/features/access/components/open-door-button';
import { useOpenDoor } from '@/features/access/hooks/use-open-door';
import { NearestDoorBadge } from '@/features/positioning/components/nearest-door-badge';

/** Below this height the image shrinks, so that Open is visible without scrolling. */
const SHORT_WINDOW_HEIGHT = 700;

type FeaturedDoorCardProps = {
  door: Door;
  idleText: string;
  /** Set only while `door` is the nearest door. */
  distanceMeters?: number;
};

export function FeaturedDoorCard({ door, idleText, distanceMeters }: FeaturedDoorCardProps) {
  const control = useOpenDoor(door);
  const imageSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 64 : 136;
  const isNearest = distanceMeters !== undefined;

  return (
    <Card variant={isNearest ? 'highlighted' : 'plain'} className="gap-3">
      <View>
        <View className="min-h-6">
          {isNearest && <NearestDoorBadge distanceMeters={distanceMeters} />}
        </View>
        <View className="items-center pt-2">
          <DeviceImage type="door" size={imageSize} />
          <Text variant="title" className="mt-1 text-center">
            {door.name}
          </Text>
          <DoorStatusText
            door={door}
            control={control}
            idleText={idleText}
            className="text-center"
          />
        </View>
      </View>
      <OpenDoorButton door={door} control={control} size="regular" />
    </Card>
  );
}
