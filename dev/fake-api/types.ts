import type {
  AccessEvent,
  AccessGroup,
  Alert,
  ClosedDay,
  Command,
  Device,
  Door,
  DoorGrant,
  Gateway,
  MembershipDetail,
  Scene,
  Schedule,
  Site,
  Timezone,
  User,
  Zone,
} from '@/api/generated';
import type * as sdk from '@/api/generated/sdk.gen';

type Sdk = typeof sdk;
type OperationOptions<Id extends OperationId> = Required<NonNullable<Parameters<Sdk[Id]>[0]>>;

export type OperationId = keyof Sdk;

export type FakeData = {
  user: User;
  timezones: Timezone[];
  sites: Site[];
  zones: Zone[];
  gateways: Gateway[];
  devices: Device[];
  commands: Command[];
  grants: DoorGrant[];
  groups: AccessGroup[];
  doors: Door[];
  accessEvents: AccessEvent[];
  memberships: MembershipDetail[];
  scenes: Scene[];
  schedules: Schedule[];
  closedDays: ClosedDay[];
  alerts: Alert[];
};

export type FakeRequest<Id extends OperationId> = {
  [Key in keyof OperationOptions<Id> & ('path' | 'query' | 'body')]: OperationOptions<Id>[Key];
} & { token: string | null };

/** Returns the response body of operation `Id`, or throws a `FakeApiError`. */
export type RouteHandler<Id extends OperationId> = (
  request: FakeRequest<Id>,
  data: FakeData,
) => Exclude<Awaited<ReturnType<Sdk[Id]>>['data'], undefined>;

export type Route<Id extends OperationId> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** The OpenAPI path template, such as `/zones/{zoneId}`. */
  url: string;
  handleRequest: RouteHandler<Id>;
};

export type Routes = { [Id in OperationId]?: Route<Id> };
