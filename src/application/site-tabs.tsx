import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar, type IconName } from '@/components/ui';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { ZoneListScreen } from '@/features/zones/screens/zone-list-screen';
import type { RootScreenProps, SiteTabParamList } from '@/lib/navigation';

const Tabs = createBottomTabNavigator<SiteTabParamList>();

const TAB_ICONS: Record<keyof SiteTabParamList, IconName> = {
  Zones: 'view-grid-outline',
  Settings: 'cog-outline',
};

export function SiteTabs({ route }: RootScreenProps<'SiteHome'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen
        name="Zones"
        component={ZoneListScreen}
        initialParams={{ siteId }}
        options={{ title: t('zones.title') }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        initialParams={{ siteId }}
        options={{ title: t('settings.title') }}
      />
    </Tabs.Navigator>
  );
}
