import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import type { Schedule, Zone } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { TIME_WINDOW_FIELD_NAMES, TimeWindowFields } from '@/components/time-window-fields';
import { SwitchRow } from '@/components/ui';
import { CopyScheduleButton } from '@/features/schedules/components/copy-schedule-button';
import { DeleteScheduleButton } from '@/features/schedules/components/delete-schedule-button';
import { ScheduleTargetFields } from '@/features/schedules/components/schedule-target-fields';
import { useScheduleForm } from '@/features/schedules/hooks/use-schedule-form';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';

type ScheduleFormSheetProps = {
  zone: Zone;
  /** The schedule to edit. Without it, the sheet creates one. */
  schedule?: Schedule;
  isOpen: boolean;
  onClose: () => void;
};

export function ScheduleFormSheet({ zone, schedule, isOpen, onClose }: ScheduleFormSheetProps) {
  const { siteId } = zone;
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The sheet is hidden while the scene editor covers this screen, and keeps its form values.
  const isFocused = useIsFocused();
  const { timezone } = useSiteClock(siteId);
  const form = useScheduleForm(zone, schedule, onClose);
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      isHidden={!isFocused}
      onClose={onClose}
      title={t(schedule ? 'schedules.form.editTitle' : 'schedules.form.createTitle')}
      subtitle={t('schedules.form.subtitle', { zone: zone.name, city: getTimezoneCity(timezone) })}
      submitLabel={t('schedules.form.submit')}
      footerAction={
        schedule && <DeleteScheduleButton zone={zone} schedule={schedule} onDeleted={onClose} />
      }
    >
      <TimeWindowFields form={form} fields={TIME_WINDOW_FIELD_NAMES} hasDaysField />
      <ScheduleTargetFields
        form={form}
        siteId={siteId}
        onCreateScene={() => navigation.navigate('SceneEditor', { siteId, zoneId: zone.id })}
      />
      <form.Field name="enabled">
        {({ state, handleChange }) => (
          <SwitchRow
            label={t('schedules.form.enabled')}
            isOn={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      {schedule && (
        <CopyScheduleButton siteId={siteId} schedule={schedule} hasUnsavedChanges={isDirty} />
      )}
    </FormSheet>
  );
}
