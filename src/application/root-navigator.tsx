import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderManagerLayout, renderMemberLayout } from '@/application/site-guard';
import { SiteHome } from '@/application/site-home';
import { AccessHistoryScreen } from '@/features/access/screens/access-history-screen';
import { AccountScreen } from '@/features/account/screens/account-screen';
import { AlertDetailScreen } from '@/features/alerts/screens/alert-detail-screen';
import { ForgotPasswordScreen } from '@/features/auth/screens/forgot-password-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { SignUpScreen } from '@/features/auth/screens/sign-up-screen';
import { useIsSignedIn } from '@/features/auth/session-store';
import { CameraViewScreen } from '@/features/cameras/screens/camera-view-screen';
import { CamerasScreen } from '@/features/cameras/screens/cameras-screen';
import { DeviceDetailScreen } from '@/features/device-detail/screens/device-detail-screen';
import { AddDeviceScreen } from '@/features/devices/screens/add-device-screen';
import { AddGatewayScreen } from '@/features/devices/screens/add-gateway-screen';
import { DiscoveredDevicesScreen } from '@/features/devices/screens/discovered-devices-screen';
import { EnergyPolicyScreen } from '@/features/energy-policy/screens/energy-policy-screen';
import { GroupScreen } from '@/features/groups/screens/group-screen';
import { JoinSiteScreen } from '@/features/invitations/screens/join-site-screen';
import { NotificationSettingsScreen } from '@/features/notifications/screens/notification-settings-screen';
import { ZoneOccupancyScreen } from '@/features/occupancy/screens/zone-occupancy-screen';
import { PersonScreen } from '@/features/people/screens/person-screen';
import { SceneEditorScreen } from '@/features/scenes/screens/scene-editor-screen';
import { ScenesScreen } from '@/features/scenes/screens/scenes-screen';
import { ClosedDaysScreen } from '@/features/schedules/screens/closed-days-screen';
import { SchedulesScreen } from '@/features/schedules/screens/schedules-screen';
import { GatewayDetailScreen } from '@/features/settings/screens/gateway-detail-screen';
import { CreateSiteScreen } from '@/features/sites/screens/create-site-screen';
import { SiteDetailsScreen } from '@/features/sites/screens/site-details-screen';
import { SiteListScreen } from '@/features/sites/screens/site-list-screen';
import { ZoneActivityScreen } from '@/features/zones/screens/zone-activity-screen';
import { ZoneDetailScreen } from '@/features/zones/screens/zone-detail-screen';
import type { RootStackParamList } from '@/lib/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();

  return (
    // The full-screen back gesture of iOS would take the drags meant for sliders.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="SiteList" component={SiteListScreen} />
          <Stack.Screen name="CreateSite" component={CreateSiteScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen
            name="SiteHome"
            component={SiteHome}
            getId={({ params }) => params.siteId}
          />
          <Stack.Screen
            name="ZoneDetail"
            component={ZoneDetailScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="AddGateway"
            component={AddGatewayScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen name="AddDevice" component={AddDeviceScreen} layout={renderManagerLayout} />
          <Stack.Screen
            name="ZoneActivity"
            component={ZoneActivityScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="DeviceDetail"
            component={DeviceDetailScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="DiscoveredDevices"
            component={DiscoveredDevicesScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen name="Scenes" component={ScenesScreen} layout={renderManagerLayout} />
          <Stack.Screen
            name="SceneEditor"
            component={SceneEditorScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen name="Schedules" component={SchedulesScreen} layout={renderManagerLayout} />
          <Stack.Screen
            name="ClosedDays"
            component={ClosedDaysScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen name="Person" component={PersonScreen} layout={renderManagerLayout} />
          <Stack.Screen name="Group" component={GroupScreen} layout={renderManagerLayout} />
          <Stack.Screen
            name="AccessHistory"
            component={AccessHistoryScreen}
            layout={renderMemberLayout}
          />
          <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
          <Stack.Screen name="Cameras" component={CamerasScreen} layout={renderManagerLayout} />
          <Stack.Screen
            name="NotificationSettings"
            component={NotificationSettingsScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="ZoneOccupancy"
            component={ZoneOccupancyScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="EnergyPolicy"
            component={EnergyPolicyScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="CameraView"
            component={CameraViewScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="SiteDetails"
            component={SiteDetailsScreen}
            layout={renderManagerLayout}
          />
          <Stack.Screen
            name="GatewayDetail"
            component={GatewayDetailScreen}
            layout={renderManagerLayout}
          />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </>
      )}
      <Stack.Screen
        name="JoinSite"
        component={JoinSiteScreen}
        getId={({ params }) => params?.code}
      />
    </Stack.Navigator>
  );
}
