import { View } from 'react-native';

import { Text } from './text';
import { type TextAction, TextButton } from './text-button';

type SectionHeaderProps = { title: string; size?: 'small' | 'large'; action?: TextAction };

const TITLE_PROPS = {
  small: { variant: 'captionStrong', color: 'muted', className: 'flex-1 pt-1' },
  large: { variant: 'heading', className: 'flex-1' },
} as const;

export function SectionHeader({ title, size = 'small', action }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-1">
      <Text role="heading" {...TITLE_PROPS[size]}>
        {title}
      </Text>
      {action && (
        <View className="-my-2">
          <TextButton variant="label" color="success" {...action} />
        </View>
      )}
    </View>
  );
}
