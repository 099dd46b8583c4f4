import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { ClosedDay } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { IconButton, Screen, ScreenHeader, ScreenScrollView, Skeleton } from '@/components/ui';
import { ClosedDayFormSheet } from '@/features/schedules/components/closed-day-form-sheet';
import { ClosedDayList } from '@/features/schedules/components/closed-day-list';
import { useClosedDays } from '@/features/schedules/hooks/use-closed-days';
import { useSite } from '@/features/sites/hooks/use-site';
import { useZones } from '@/features/zones/hooks/use-zones';
import { useIsOnline } from '@/lib/connection';
import type { RootScreenProps } from '@/lib/navigation';
import { useEditorState } from '@/lib/use-editor-state';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

const SKELETON = <Skeleton className="h-48 rounded-card" />;

export function ClosedDaysScreen({ navigation, route }: RootScreenProps<'ClosedDays'>) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh();
  const { item, isOpen, openEditor, closeEditor } = useEditorState<ClosedDay>();
  const site = useSite(siteId).data;
  const closedDaysQuery = useClosedDays(siteId);
  const zonesQuery = useZones(siteId);

  return (
    <Screen>
      <ScreenHeader
        title={t('schedules.closedDays.title')}
        subtitle={site?.name}
        onBack={navigation.goBack}
        action={
          zonesQuery.data && (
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
        <QueryView query={zonesQuery} skeleton={SKELETON}>
          {(zones) => (
            <QueryView query={closedDaysQuery} skeleton={SKELETON}>
              {(closedDays) => (
                <ClosedDayList
                  siteId={siteId}
                  closedDays={closedDays}
                  zones={zones}
                  onOpenEditor={openEditor}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      </ScreenScrollView>
      {zonesQuery.data && (
        <ClosedDayFormSheet
          siteId={siteId}
          zones={zonesQuery.data}
          closedDay={item}
          isOpen={isOpen}
          onClose={closeEditor}
        />
      )}
    </Screen>
  );
}
