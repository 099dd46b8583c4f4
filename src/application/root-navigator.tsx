import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SiteTabs } from '@/application/site-tabs';
import { AccountScreen } from '@/features/auth/screens/account-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { SignUpScreen } from '@/features/auth/screens/sign-up-screen';
import { useSessionStore } from '@/features/auth/session-store';
import { AddDeviceScreen } from '@/features/devices/screens/add-device-screen';
import { AddGatewayScreen } from '@/features/devices/screens/add-gateway-screen';
import { CreateSiteScreen } from '@/features/sites/screens/create-site-screen';
import { SiteListScreen } from '@/features/sites/screens/site-list-screen';
import { ZoneDetailScreen } from '@/features/zones/screens/zone-detail-screen';
import type { RootStackParamList } from '@/lib/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.token !== null);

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
            component={SiteTabs}
            getId={({ params }) => params.siteId}
          />
          <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
          <Stack.Screen name="AddGateway" component={AddGatewayScreen} />
          <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
