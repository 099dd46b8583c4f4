import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useAnnouncement } from '@/lib/announcements';

import { Icon, type IconName } from './icon';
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
  icon = 'alert-circle-outline',
  action,
  className,
}: BannerProps) {
  const { color, surface } = TONES[tone];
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
      <Text role="alert" variant="caption" color={color} className="flex-1 py-3">
        {title ? <Text variant="captionStrong" color={color}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {action && <TextButton variant="captionStrong" color={color} {...action} />}
    </View>
  );
}
