import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useAnnouncement } from '@/lib/announcements';

import { Icon, type IconName } from './icon';
import { useIsCompactLayout } from './layout';
import { Text } from './text';
import { type TextAction, TextButton } from './text-button';
import { type Tone, TONES } from './tones';

type BannerProps = {
  message: string;
  /** A semibold lead-in on the same line as `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: TextAction;
  className?: string;
};

/** A `danger` banner announces its `message` to screen readers. */
export function Banner({
  message,
  title,
  tone = 'warning',
  icon = tone === 'info' ? 'information-outline' : 'alert-circle-outline',
  action,
  className,
}: BannerProps) {
  const { color, surface } = TONES[tone];
  const isRowLayout = !useIsCompactLayout();
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      className={cn(
        'min-h-11 flex-row items-center gap-2.5 rounded-field px-3.5',
        surface,
        className,
      )}
    >
      <Icon name={icon} color={color} />
      <View className={cn('flex-1', isRowLayout && 'flex-row items-center gap-2.5')}>
        <Text
          role="alert"
          variant="caption"
          color={color}
          className={cn('py-3', isRowLayout && 'flex-1')}
        >
          {title ? <Text variant="captionStrong" color={color}>{`${title} `}</Text> : null}
          {message}
        </Text>
        {action && (
          <View className={cn(!isRowLayout && '-mt-4 self-start')}>
            <TextButton variant="captionStrong" color={color} {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
