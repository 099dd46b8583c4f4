import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import type { Door } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState, ScreenScrollView } from '@/components/ui';
import { DoorCard, DoorCardSkeleton } from '@/features/access/components/door-card';
import { DoorSettingsSheet } from '@/features/access/components/door-settings-sheet';
import { RecentAccessEvents } from '@/features/access/components/recent-access-events';
import { useDoors } from '@/features/access/hooks/use-doors';
import { usePosition } from '@/features/positioning/hooks/use-position';
import { findNearestDoor } from '@/features/positioning/nearest-door';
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
  // The id outlasts `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedDoorId, setSelectedDoorId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedDoor = doorsQuery.data?.find(({ id }) => id === selectedDoorId);

  function openSettings(door: Door) {
    setSelectedDoorId(door.id);
    setIsSheetOpen(true);
  }

  const skeleton = (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <DoorCardSkeleton />
      <DoorCardSkeleton />
      <DoorCardSkeleton />
    </View>
  );

  return (
    <>
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <QueryView query={doorsQuery} skeleton={skeleton}>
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
                    onPress={() => openSettings(door)}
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
                  onPress: () => navigation.navigate('AddDevice', { siteId }),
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
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
