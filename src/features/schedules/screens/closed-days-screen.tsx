import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { ClosedDay } from '@/api/generated';
import { ListSkeleton } from '@/components/list-skeleton';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { IconButton, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { ClosedDayFormSheet } from '@/features/schedules/components/closed-day-form-sheet';
import { ClosedDayList } from '@/features/schedules/components/closed-day-list';
import { useClosedDays } from '@/features/schedules/hooks/use-closed-days';
import { useSite } from '@/features/sites/hooks/use-site';
import { useZones } from '@/features/zones/hooks/use-zones';
import { combineQueries } from '@/lib/combine-queries';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { useEditorState } from '@/lib/use-editor-state';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function ClosedDaysScreen({ navigation, route }: RootScreenProps<'ClosedDays'>) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const { item, isOpen, openEditor, closeEditor } = useEditorState<ClosedDay>();
  const site = useSite(siteId).data;
  const closedDaysQuery = useClosedDays(siteId);
  const zonesQuery = useZones(siteId);
  const zones = zonesQuery.data;
  const closedDays = closedDaysQuery.data;
  const query = combineQueries(
    [zonesQuery, closedDaysQuery],
    zones && closedDays && { zones, closedDays },
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('schedules.closedDays.title')}
        subtitle={site?.name}
        onBack={navigation.goBack}
        action={
          zones && (
            <IconButton
              icon="plus"
              label={t('schedules.closedDays.add')}
              isDisabled={!isOnline}
              onPress={() => openEditor()}
            />
          )
        }
      />
      <OfflineBanner className="mx-4 mb-3" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {(data) => <ClosedDayList siteId={siteId} {...data} onOpenEditor={openEditor} />}
        </QueryView>
      </ScreenScrollView>
      {zones && (
        <ClosedDayFormSheet
          siteId={siteId}
          zones={zones}
          closedDay={item}
          isOpen={isOpen}
          onClose={closeEditor}
        />
      )}
    </Screen>
  );
}
