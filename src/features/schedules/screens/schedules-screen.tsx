import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { Schedule } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { IconButton, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { ScheduleFormSheet } from '@/features/schedules/components/schedule-form-sheet';
import { ScheduleList } from '@/features/schedules/components/schedule-list';
import { ScheduleListSkeleton } from '@/features/schedules/components/schedule-list-skeleton';
import { useZoneSchedules } from '@/features/schedules/hooks/use-schedules';
import { useDeletedZoneExit } from '@/features/zones/hooks/use-deleted-zone-exit';
import { useZone } from '@/features/zones/hooks/use-zones';
import { combineQueries } from '@/lib/combine-queries';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { useEditorState } from '@/lib/use-editor-state';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

export function SchedulesScreen({ navigation, route }: RootScreenProps<'Schedules'>) {
  const { siteId, zoneId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const { item, isOpen, openEditor, closeEditor } = useEditorState<Schedule>();
  const schedulesQuery = useZoneSchedules(siteId, zoneId);
  const zoneQuery = useZone(siteId, zoneId);
  const zone = zoneQuery.data;
  const schedules = schedulesQuery.data;
  const query = combineQueries(
    [zoneQuery, schedulesQuery],
    zone && schedules ? { zone, schedules } : undefined,
  );
  useDeletedZoneExit(zone === null);

  return (
    <Screen>
      <ScreenHeader
        title={t('schedules.title')}
        subtitle={zone?.name}
        onBack={navigation.goBack}
        action={
          zone && (
            <IconButton
              icon="plus"
              label={t('schedules.add')}
              isDisabled={!isOnline}
              onPress={() => openEditor()}
            />
          )
        }
      />
      <OfflineBanner className="mx-4 mb-3" />
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={query} skeleton={<ScheduleListSkeleton />}>
          {(data) => <ScheduleList {...data} onOpenEditor={openEditor} />}
        </QueryView>
      </ScreenScrollView>
      {zone && (
        <ScheduleFormSheet zone={zone} schedule={item} isOpen={isOpen} onClose={closeEditor} />
      )}
    </Screen>
  );
}
