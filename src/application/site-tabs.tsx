import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar, type IconName } from '@/components/ui';
import { AccessScreen } from '@/features/access/screens/access-screen';
import { useOpenAlertCount } from '@/features/alerts/hooks/use-alerts';
import { AlertsScreen } from '@/features/alerts/screens/alerts-screen';
import { EnergyScreen } from '@/features/energy/screens/energy-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { ZoneListScreen } from '@/features/zones/screens/zone-list-screen';
import type { SiteTabParamList } from '@/lib/navigation';

const Tabs = createBottomTabNavigator<SiteTabParamList>();

const TAB_ICONS: Record<keyof SiteTabParamList, IconName> = {
  Zones: 'view-grid-outline',
  Access: 'door-closed-lock',
  Energy: 'lightning-bolt-outline',
  Alerts: 'bell-outline',
  Settings: 'cog-outline',
};

export function SiteTabs({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const openAlertCount = useOpenAlertCount(siteId);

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
        name="Access"
        component={AccessScreen}
        initialParams={{ siteId }}
        options={{ title: t('access.title') }}
      />
      <Tabs.Screen
        name="Energy"
        component={EnergyScreen}
        initialParams={{ siteId }}
        options={{ title: t('energy.tabLabel') }}
      />
      <Tabs.Screen
        name="Alerts"
        component={AlertsScreen}
        initialParams={{ siteId }}
        options={{
          title: t('alerts.title'),
          tabBarBadge: openAlertCount,
          tabBarAccessibilityLabel:
            openAlertCount > 0 ? t('alerts.tabLabel', { count: openAlertCount }) : undefined,
        }}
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
