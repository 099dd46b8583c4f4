import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Door } from '@/api/generated';
import { Card, DeviceImage, Text } from '@/components/ui';
import { tv } from '@/components/ui/variants';
import { DoorStatusText } from '@/features/access/components/door-status-text';
import { OpenDoorButton } from '@/features/access/components/open-door-button';
import { useOpenDoor } from '@/features/access/hooks/use-open-door';
import { NearestDoorBadge } from '@/features/positioning/components/nearest-door-badge';

/** The window width, divided by the font scale, below which the button moves under the name. */
const ROW_LAYOUT_MIN_WIDTH = 350;

const cardVariants = tv({
  slots: {
    card: 'gap-1.5 p-3.5',
    content: 'gap-2',
    summary: '-ml-1.5 flex-row items-center gap-1.5',
  },
  variants: {
    isRow: { true: { content: 'flex-row items-center', summary: 'flex-1' } },
    isUnlocked: { true: { card: 'border-primary' } },
  },
});

type DoorCardProps = {
  door: Door;
  idleText?: string;
  /** Set only for the door that is nearest to the phone. */
  distanceMeters?: number;
  /** Opens the door's settings. */
  onPress?: () => void;
};

export function DoorCard({ door, idleText, distanceMeters, onPress }: DoorCardProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const control = useOpenDoor(door);
  const styles = cardVariants({
    isRow: width / fontScale >= ROW_LAYOUT_MIN_WIDTH,
    isUnlocked: control.phase === 'unlocked',
  });
  const summary = (
    <>
      <DeviceImage type="door" size={56} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} className="text-[16px]">
          {door.name}
        </Text>
        <DoorStatusText door={door} control={control} idleText={idleText} />
      </View>
    </>
  );

  return (
    <Card className={styles.card()}>
      {distanceMeters !== undefined && <NearestDoorBadge distanceMeters={distanceMeters} />}
      <View className={styles.content()}>
        {onPress ? (
          <Pressable
            role="button"
            accessibilityHint={t('access.settings.hint')}
            onPress={onPress}
            className={styles.summary({ className: 'active:opacity-70' })}
          >
            {summary}
          </Pressable>
        ) : (
          <View className={styles.summary()}>{summary}</View>
        )}
        <OpenDoorButton door={door} control={control} />
      </View>
    </Card>
  );
}
