import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { MultiSelectField } from '@/components/multi-select-field';

type ZonesFieldProps = Omit<ComponentProps<typeof MultiSelectField>, 'label' | 'options'> & {
  zones: readonly Zone[];
};

export function ZonesField({ zones, ...props }: ZonesFieldProps) {
  const { t } = useTranslation();
  const options = zones.map((zone) => ({ value: zone.id, label: zone.name }));

  return <MultiSelectField label={t('schedules.zones')} options={options} {...props} />;
}
