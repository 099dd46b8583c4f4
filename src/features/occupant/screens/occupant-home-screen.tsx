import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { Site } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  Card,
  DeviceImage,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
} from '@/components/ui';
import { DoorListSkeleton } from '@/features/access/components/door-list-skeleton';
import { AccountButton } from '@/features/auth/components/account-button';
import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { AssignedZone } from '@/features/occupant/components/assigned-zone';
import { NoZoneCard } from '@/features/occupant/components/no-zone-card';
import { PermittedDoors } from '@/features/occupant/components/permitted-doors';
import { usePermittedDoors } from '@/features/occupant/hooks/use-permitted-doors';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function OccupantHomeScreen({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const siteId = site.id;
  const doorsQuery = usePermittedDoors(siteId);
  const { data: user } = useCurrentUser();
  const firstName = user?.displayName.split(' ')[0];

  return (
    <Screen>
      <SiteTabHeader
        siteId={siteId}
        title={firstName ? t('occupant.greetingWithName', { firstName }) : t('occupant.greeting')}
        actions={<AccountButton onPress={() => navigation.navigate('Account', { siteId })} />}
      />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <OfflineBanner />
        <AssignedZone siteId={siteId} />
        <SectionHeader title={t('occupant.doors.title')} />
        <QueryView query={doorsQuery} skeleton={<DoorListSkeleton doorCount={2} />}>
          {(doors) =>
            doors.length > 0 ? (
              <PermittedDoors site={site} doors={doors} />
            ) : (
              <Card className="p-0">
                <EmptyState
                  artwork={<DeviceImage type="door" size={96} />}
                  title={t('occupant.doors.emptyTitle')}
                  message={t('occupant.doors.emptyMessage')}
                />
              </Card>
            )
          }
        </QueryView>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="history" tone="neutral" />}
            title={t('occupant.history')}
            onPress={() => navigation.navigate('AccessHistory', { siteId, userId: user?.id })}
          />
        </ListGroup>
        <NoZoneCard siteId={siteId} />
      </ScreenScrollView>
    </Screen>
  );
}
