import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { ListSkeleton } from '@/components/list-skeleton';
import { Banner, IconTile, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { AccessEventRow } from '@/features/access/components/access-event-row';
import { useRecentAccessEvents } from '@/features/access/hooks/use-access-events';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

const ROW_COUNT = 5;

type RecentAccessEventsProps = {
  siteId: string;
  userId?: string;
  title?: string;
  /** Defaults to opening the AccessHistory screen. */
  onSeeAll?: () => void;
};

export function RecentAccessEvents({ siteId, userId, title, onSeeAll }: RecentAccessEventsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useSiteClock(siteId);
  const { data, error, isPending, isLoadingError, refetch } = useRecentAccessEvents(siteId, userId);
  const events = data?.results.slice(0, ROW_COUNT);
  const seeAllAction = {
    label: t('access.recent.seeAll'),
    onPress: onSeeAll ?? (() => navigation.navigate('AccessHistory', { siteId, userId })),
  };

  return (
    <>
      <SectionHeader
        title={title ?? t('access.recent.title')}
        action={events?.length ? seeAllAction : undefined}
      />
      {isPending && <ListSkeleton rowCount={2} />}
      {isLoadingError && (
        <Banner
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {events && (
        <ListGroup>
          {events.map((event) => (
            <AccessEventRow
              key={event.id}
              event={event}
              today={today}
              isPersonHidden={Boolean(userId)}
            />
          ))}
          {events.length === 0 && (
            <ListRow
              leading={<IconTile icon="history" />}
              title={t('access.log.empty.title')}
              subtitle={t('access.log.empty.message')}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
