import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device, Door } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import {
  Card,
  DeviceImage,
  IconTile,
  ListGroup,
  ListRow,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { DoorSettingsSheet } from '@/features/access/components/door-settings-sheet';
import { DoorStatusText } from '@/features/access/components/door-status-text';
import { OpenDoorButton } from '@/features/access/components/open-door-button';
import { useDoors } from '@/features/access/hooks/use-doors';
import { useOpenDoor } from '@/features/access/hooks/use-open-door';

function DoorControls({ door }: { door: Door }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const control = useOpenDoor(door);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card className="gap-3">
        <View className="items-center gap-1">
          <DeviceImage type="door" size={136} />
          <DoorStatusText door={door} control={control} className="text-center text-base" />
        </View>
        <OpenDoorButton door={door} control={control} size="regular" />
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="door-closed-lock" tone="secondary" />}
          title={t('access.settings.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          leading={<IconTile icon="history" tone="warning" />}
          title={t('access.settings.history')}
          onPress={() =>
            navigation.navigate('AccessHistory', { siteId: door.siteId, deviceId: door.id })
          }
        />
      </ListGroup>
      <DoorSettingsSheet door={door} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

export function DoorSection({ device }: { device: Device }) {
  const doorsQuery = useDoors(device.siteId);
  const door = doorsQuery.data?.find(({ id }) => id === device.id);

  return (
    <QueryView
      query={doorsQuery}
      skeleton={
        <SkeletonGroup>
          <Skeleton className="h-64 rounded-card" />
        </SkeletonGroup>
      }
    >
      {() => door && <DoorControls door={door} />}
    </QueryView>
  );
}
