import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Spinner } from './spinner';
import { Switch } from './switch';
import { Text } from './text';

type SwitchRowProps = ComponentProps<typeof Switch> & {
  description?: string;
  /** Styles and announces `label` as a card's heading. */
  isHeading?: boolean;
  isLoading?: boolean;
};

export function SwitchRow({ description, isHeading, isLoading, ...switchProps }: SwitchRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role={isHeading ? 'heading' : undefined} variant={isHeading ? 'heading' : 'label'}>
          {switchProps.label}
        </Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {isLoading && <Spinner color="muted" />}
      <Switch {...switchProps} />
    </View>
  );
}
