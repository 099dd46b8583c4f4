import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DeviceType } from '@/api/generated';

export type AccessSegment = 'doors' | 'people' | 'log';

export type SiteTabParamList = {
  Zones: { siteId: string };
  Access: { siteId: string; segment?: AccessSegment };
  Energy: { siteId: string };
  Alerts: { siteId: string };
  Settings: { siteId: string };
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  JoinSite: { code?: string } | undefined;
  SiteList: undefined;
  CreateSite: undefined;
  Account: { siteId: string } | undefined;
  SiteHome: { siteId: string; screen?: keyof SiteTabParamList };
  ZoneDetail: { siteId: string; zoneId: string };
  ZoneActivity: { siteId: string; zoneId: string };
  ZoneOccupancy: { siteId: string; zoneId: string };
  Schedules: { siteId: string; zoneId: string };
  ClosedDays: { siteId: string };
  Scenes: { siteId: string; zoneId?: string };
  SceneEditor: { siteId: string; sceneId?: string; zoneId?: string };
  AddGateway: { siteId: string };
  AddDevice: { siteId: string; zoneId?: string; type?: DeviceType };
  DiscoveredDevices: { siteId: string; zoneId?: string };
  DeviceDetail: { siteId: string; deviceId: string };
  GatewayDetail: { siteId: string; gatewayId: string };
  SiteDetails: { siteId: string };
  Person: { siteId: string; membershipId: string };
  Group: { siteId: string; groupId: string };
  AccessHistory: { siteId: string; userId?: string; deviceId?: string };
  AlertDetail: { alertId: string };
  Cameras: { siteId: string; zoneId?: string };
  CameraView: { siteId: string; deviceId: string };
  NotificationSettings: { siteId: string };
  EnergyPolicy: { siteId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type SiteTabProps<Name extends keyof SiteTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<SiteTabParamList, Name>,
  RootScreenProps<'SiteHome'>
>;

export function getInitialRouteName(isSignedIn: boolean): 'SiteList' | 'SignIn' {
  return isSignedIn ? 'SiteList' : 'SignIn';
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
