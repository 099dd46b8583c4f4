import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listGatewaysOptions } from '@/api/generated/@tanstack/react-query.gen';
import { QueryView } from '@/components/query-view';
import {
  Card,
  DeviceImage,
  EmptyState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { useDevices } from '@/features/devices/hooks/use-devices';
import { GatewayDetails } from '@/features/settings/components/gateway-details';
import { combineQueries } from '@/lib/combine-queries';
import type { RootScreenProps } from '@/lib/navigation';

/** A heartbeat changes `lastSeenAt` without a socket event. */
const GATEWAY_POLL_INTERVAL_MS = 30_000;

function GatewayDetailsSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4">
      <Card className="gap-6">
        <Skeleton className="size-32 self-center rounded-card" />
        <Skeleton className="h-5" />
        <Skeleton className="h-5" />
        <Skeleton className="h-5" />
      </Card>
      <Skeleton className="h-11 rounded-full" />
    </SkeletonGroup>
  );
}

export function GatewayDetailScreen({ navigation, route }: RootScreenProps<'GatewayDetail'>) {
  const { t } = useTranslation();
  const { siteId, gatewayId } = route.params;
  const gatewaysQuery = useQuery({
    ...listGatewaysOptions({ path: { siteId } }),
    refetchInterval: GATEWAY_POLL_INTERVAL_MS,
  });
  const devicesQuery = useDevices(siteId);
  const gateway = gatewaysQuery.data?.find(({ id }) => id === gatewayId);
  const query = combineQueries(
    [gatewaysQuery, devicesQuery],
    gatewaysQuery.data && devicesQuery.data?.filter((device) => device.gatewayId === gatewayId),
  );

  return (
    <Screen>
      <ScreenHeader
        title={gateway?.name ?? t('settings.gateway.title')}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<GatewayDetailsSkeleton />}>
        {(devices) =>
          gateway ? (
            <GatewayDetails gateway={gateway} devices={devices} />
          ) : (
            <EmptyState
              artwork={<DeviceImage type="gateway" size={140} />}
              title={t('settings.gateway.removed.title')}
              message={t('settings.gateway.removed.message')}
              action={{ label: t('settings.gateway.removed.action'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
