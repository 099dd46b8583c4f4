import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schedule } from '@/api/generated';
import { Button, FieldMessage } from '@/components/ui';
import { CopyScheduleSheet } from '@/features/schedules/components/copy-schedule-sheet';
import { useZones } from '@/features/zones/hooks/use-zones';
import { useIsOnline } from '@/lib/connection';

type CopyScheduleButtonProps = { siteId: string; schedule: Schedule; hasUnsavedChanges: boolean };

export function CopyScheduleButton({
  siteId,
  schedule,
  hasUnsavedChanges,
}: CopyScheduleButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const otherZones = useZones(siteId).data?.filter((zone) => zone.id !== schedule.zoneId) ?? [];

  if (otherZones.length === 0) {
    return null;
  }
  return (
    <View>
      <Button
        variant="secondary"
        size="small"
        icon="content-copy"
        label={t('schedules.copy.title')}
        isDisabled={hasUnsavedChanges || !isOnline}
        onPress={() => setIsOpen(true)}
      />
      {hasUnsavedChanges && <FieldMessage hint={t('schedules.copy.saveFirst')} />}
      <CopyScheduleSheet
        siteId={siteId}
        schedule={schedule}
        zones={otherZones}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
