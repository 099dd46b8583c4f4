import { useTranslation } from 'react-i18next';

import type { ClosedDay, Zone } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { Banner, getErrorText } from '@/components/ui';
import { ClosedDayDateFields } from '@/features/schedules/components/closed-day-date-fields';
import { DeleteClosedDayButton } from '@/features/schedules/components/delete-closed-day-button';
import { ZonesField } from '@/features/schedules/components/zones-field';
import { useClosedDayForm } from '@/features/schedules/hooks/use-closed-day-form';
import { CLOSED_MODES } from '@/features/schedules/schemas';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';
import { ModePicker } from '@/features/zones/components/mode-picker';

type ClosedDayFormSheetProps = {
  siteId: string;
  zones: readonly Zone[];
  /** The closed day to edit. Without it, the sheet creates one. */
  closedDay?: ClosedDay;
  isOpen: boolean;
  onClose: () => void;
};

export function ClosedDayFormSheet({
  siteId,
  zones,
  closedDay,
  isOpen,
  onClose,
}: ClosedDayFormSheetProps) {
  const { t } = useTranslation();
  const { today, timezone } = useSiteClock(siteId);
  const form = useClosedDayForm({ siteId, closedDay, zones, onSaved: onClose });

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t(`schedules.closedDays.form.${closedDay ? 'editTitle' : 'createTitle'}`)}
      subtitle={t('schedules.siteTime', { city: getTimezoneCity(timezone) })}
      submitLabel={t('common.save')}
      footerAction={
        closedDay && (
          <DeleteClosedDayButton siteId={siteId} closedDay={closedDay} onDeleted={onClose} />
        )
      }
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('schedules.closedDays.form.name')}
            placeholder={t('schedules.closedDays.form.namePlaceholder')}
            autoCapitalize="sentences"
            autoComplete="off"
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <ClosedDayDateFields form={form} today={today} />
      <form.Field name="mode">
        {({ state, handleChange }) => (
          <ModePicker modes={CLOSED_MODES} value={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <form.Field name="zoneIds">
        {({ state, handleChange }) => (
          <ZonesField
            zones={zones}
            values={state.value}
            onChange={handleChange}
            error={getErrorText(state.meta)}
            hint={state.value.length === 0 ? t('schedules.closedDays.form.noZonesHint') : undefined}
          />
        )}
      </form.Field>
      <Banner tone="info" message={t('schedules.closedDays.effect')} />
    </FormSheet>
  );
}
