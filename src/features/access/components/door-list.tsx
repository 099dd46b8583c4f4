import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState, ScreenScrollView } from '@/components/ui';
import { DoorCard } from '@/features/access/components/door-card';
import { DoorListSkeleton } from '@/features/access/components/door-list-skeleton';
import { DoorSettingsSheet } from '@/features/access/components/door-settings-sheet';
import { RecentAccessEvents } from '@/features/access/components/recent-access-events';
import { useDoors } from '@/features/access/hooks/use-doors';
import { usePosition } from '@/features/positioning/hooks/use-position';
import { findNearestDoor } from '@/features/positioning/nearest-door';
import { useEditorState } from '@/lib/use-editor-state';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

type DoorListProps = { siteId: string; onOpenLog: () => void };

/** The Doors segment of the Access tab. */
export function DoorList({ siteId, onOpenLog }: DoorListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const doorsQuery = useDoors(siteId);
  const { position } = usePosition();
  const nearest = findNearestDoor(doorsQuery.data ?? [], position);
  const { item: selectedDoorId, isOpen, openEditor, closeEditor } = useEditorState<string>();
  const selectedDoor = doorsQuery.data?.find(({ id }) => id === selectedDoorId);

  return (
    <>
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={doorsQuery} skeleton={<DoorListSkeleton doorCount={3} />}>
          {(doors) =>
            doors.length > 0 ? (
              <>
                {doors.map((door) => (
                  <DoorCard
                    key={door.id}
                    door={door}
                    distanceMeters={
                      nearest?.doorId === door.id ? nearest.distanceMeters : undefined
                    }
                    onPress={() => openEditor(door.id)}
                  />
                ))}
                <RecentAccessEvents siteId={siteId} onSeeAll={onOpenLog} />
              </>
            ) : (
              <EmptyState
                artwork={<DeviceImage type="door" size={144} />}
                title={t('access.noDoors.title')}
                message={t('access.noDoors.message')}
                action={{
                  label: t('access.noDoors.action'),
                  icon: 'plus',
                  onPress: () => navigation.navigate('AddDevice', { siteId, type: 'door' }),
                }}
              />
            )
          }
        </QueryView>
      </ScreenScrollView>
      {selectedDoor && (
        <DoorSettingsSheet
          key={selectedDoor.id}
          door={selectedDoor}
          isOpen={isOpen}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
