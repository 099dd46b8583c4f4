import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { TAB_BAR_HEIGHT, useBottomInset } from './layout';
import { Text } from './text';
import { tv } from './variants';

const MAX_BADGE_COUNT = 99;

const tabVariants = tv({
  base: 'flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-70',
  variants: { isSelected: { true: 'bg-success-surface' } },
});

function CountBadge({ count }: { count: number }) {
  return (
    <View className="absolute top-1 left-1/2 ml-1 min-h-4.5 min-w-4.5 items-center justify-center rounded-full bg-alarm px-1">
      <Text variant="micro" color="on-alarm" maxFontSizeMultiplier={1.3} isTabular>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

type FloatingTabBarProps = BottomTabBarProps & {
  /** Icons by route name. A tab's label is its `title` option, and its `tabBarBadge` is a count. */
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
        const { title, tabBarBadge, tabBarAccessibilityLabel } =
          descriptors[route.key]?.options ?? {};
        const badgeCount = Number(tabBarBadge ?? 0);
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
            aria-label={tabBarAccessibilityLabel ?? title}
            aria-selected={isSelected}
            onPress={selectTab}
            className={tabVariants({ isSelected })}
          >
            {icon && <Icon name={icon} size={24} color={color} />}
            <Text
              variant="micro"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            {badgeCount > 0 && <CountBadge count={badgeCount} />}
          </Pressable>
        );
      })}
    </View>
  );
}
