import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/date-field';
import { Button, Sheet } from '@/components/ui';
import type { DateRange } from '@/features/access/date-range';
import { addDays } from '@/lib/time';

const PRESET_DAY_COUNTS = [1, 7, 30];

type DateRangeFormProps = { value: DateRange; today: string; onChange: (range: DateRange) => void };

function DateRangeForm({ value, today, onChange }: DateRangeFormProps) {
  const { t } = useTranslation();
  const [firstDate, setFirstDate] = useState(value.firstDate ?? null);
  const [lastDate, setLastDate] = useState(value.lastDate ?? null);
  const isReversed = firstDate !== null && lastDate !== null && lastDate < firstDate;
  const fieldProps = { today, placeholder: t('access.filters.anyDate') };

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Button
            key={dayCount}
            variant="secondary"
            size="small"
            className="grow"
            label={dayCount === 1 ? t('time.today') : t('access.filters.lastDays', { dayCount })}
            onPress={() => onChange({ firstDate: addDays(today, 1 - dayCount), lastDate: today })}
          />
        ))}
      </View>
      <View>
        <DateField
          label={t('access.filters.firstDate')}
          value={firstDate}
          onChange={setFirstDate}
          {...fieldProps}
        />
        <View className="h-px bg-divider" />
        <DateField
          label={t('access.filters.lastDate')}
          value={lastDate}
          onChange={setLastDate}
          error={isReversed ? t('errors.codes.last_day_before_first') : undefined}
          {...fieldProps}
        />
      </View>
      <Button
        label={t('access.filters.apply')}
        isDisabled={isReversed}
        onPress={() =>
          onChange({ firstDate: firstDate ?? undefined, lastDate: lastDate ?? undefined })
        }
      />
    </>
  );
}

type DateRangeSheetProps = DateRangeFormProps & { isOpen: boolean; onClose: () => void };

export function DateRangeSheet({ isOpen, onClose, onChange, ...formProps }: DateRangeSheetProps) {
  const { t } = useTranslation();

  function applyRange(range: DateRange) {
    onClose();
    onChange(range);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('access.filters.dates')}>
      <DateRangeForm onChange={applyRange} {...formProps} />
    </Sheet>
  );
}
