import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { TAB_BAR_HEIGHT, useBottomInset } from './layout';
import { Text } from './text';
import { tv } from './variants';

const tabVariants = tv({
  base: 'flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-70',
  variants: { isSelected: { true: 'bg-success-surface' } },
});

type FloatingTabBarProps = BottomTabBarProps & {
  /** Icons by route name. A tab's label is its `title` option. */
  icons: Record<string, IconName>;
};

export function FloatingTabBar({ state, descriptors, navigation, icons }: FloatingTabBarProps) {
  const bottom = useBottomInset();

  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row rounded-full border border-card-border bg-raised p-1 shadow-lg"
      style={{ bottom, height: TAB_BAR_HEIGHT }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'success' : 'muted';
        const label = descriptors[route.key]?.options.title;
        const icon = icons[route.name];

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            className={tabVariants({ isSelected })}
          >
            {icon && <Icon name={icon} size={24} color={color} />}
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
