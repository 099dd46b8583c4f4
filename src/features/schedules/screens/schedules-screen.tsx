import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { Schedule, Zone } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
} from '@/components/ui';
import { ScheduleFormSheet } from '@/features/schedules/components/schedule-form-sheet';
import { ScheduleList } from '@/features/schedules/components/schedule-list';
import { useZoneSchedules } from '@/features/schedules/hooks/use-schedules';
import { useZone } from '@/features/zones/hooks/use-zones';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { useEditorState } from '@/lib/use-editor-state';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

const SKELETON = (
  <>
    <Skeleton className="h-64 rounded-card" />
    <Skeleton className="h-48 rounded-card" />
    <Skeleton className="h-16 rounded-card" />
  </>
);

export function SchedulesScreen({ navigation, route }: RootScreenProps<'Schedules'>) {
  const { siteId, zoneId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const { item, isOpen, openEditor, closeEditor } = useEditorState<Schedule>();
  const schedulesQuery = useZoneSchedules(siteId, zoneId);
  const zoneQuery = useZone(siteId, zoneId);
  const zone = zoneQuery.data;

  function renderContent(loadedZone: Zone | null) {
    return loadedZone ? (
      <QueryView query={schedulesQuery} skeleton={SKELETON}>
        {(schedules) => (
          <ScheduleList zone={loadedZone} schedules={schedules} onOpenEditor={openEditor} />
        )}
      </QueryView>
    ) : (
      <EmptyState
        title={t('schedules.missingZone.title')}
        message={t('schedules.missingZone.message')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    );
  }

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
        <QueryView query={zoneQuery} skeleton={SKELETON}>
          {renderContent}
        </QueryView>
      </ScreenScrollView>
      {zone && (
        <ScheduleFormSheet zone={zone} schedule={item} isOpen={isOpen} onClose={closeEditor} />
      )}
    </Screen>
  );
}
