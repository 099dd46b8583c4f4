import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schedule, Zone } from '@/api/generated';
import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { TIME_WINDOW_FIELD_NAMES, TimeWindowFields } from '@/components/time-window-fields';
import { Sheet, SwitchRow } from '@/components/ui';
import { CopyScheduleButton } from '@/features/schedules/components/copy-schedule-button';
import { DeleteScheduleButton } from '@/features/schedules/components/delete-schedule-button';
import { ScheduleTargetFields } from '@/features/schedules/components/schedule-target-fields';
import { useScheduleForm } from '@/features/schedules/hooks/use-schedule-form';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';
import { useIsOnline } from '@/lib/connection';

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
  const isOnline = useIsOnline();
  const { timezone } = useSiteClock(siteId);
  const form = useScheduleForm(zone, schedule, onClose);
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);

  useEffect(() => {
    if (isOpen) {
      form.reset();
    }
  }, [form, isOpen]);

  const footer = (
    <form.AppForm>
      {isOnline ? <FormErrorBanner form={form} /> : <OfflineBanner />}
      <View className="flex-row gap-3">
        {schedule && <DeleteScheduleButton zone={zone} schedule={schedule} onDeleted={onClose} />}
        <form.SubmitButton
          label={t('schedules.form.submit')}
          isDisabled={!isOnline}
          className="flex-1"
        />
      </View>
    </form.AppForm>
  );

  return (
    <Sheet
      isOpen={isOpen && isFocused}
      onClose={onClose}
      title={t(schedule ? 'schedules.form.editTitle' : 'schedules.form.createTitle')}
      subtitle={t('schedules.form.subtitle', { zone: zone.name, city: getTimezoneCity(timezone) })}
      isDirty={isDirty}
      footer={footer}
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
    </Sheet>
  );
}
