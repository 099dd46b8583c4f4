import { useTranslation } from 'react-i18next';

import type { MeterUse } from '@/api/generated';
import { Card, FieldMessage, SectionHeader, SwitchRow, Text, toggleValue } from '@/components/ui';

type SubMeterFieldProps = {
  meters: MeterUse[];
  subMeterIds: string[];
  onChange: (subMeterIds: string[]) => void;
  error?: string;
};

export function SubMeterField({ meters, subMeterIds, onChange, error }: SubMeterFieldProps) {
  const { t } = useTranslation();
  if (meters.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('energyPolicy.subMeters.title')} />
      <Card className="gap-3">
        <Text variant="caption" color="muted">
          {t('energyPolicy.subMeters.description')}
        </Text>
        {meters.map(({ id, name }) => {
          const isSubMeter = subMeterIds.includes(id);
          return (
            <SwitchRow
              key={id}
              label={name}
              description={t(`energyPolicy.subMeters.${isSubMeter ? 'excluded' : 'included'}`)}
              isOn={isSubMeter}
              onChange={() => onChange(toggleValue(subMeterIds, id))}
            />
          );
        })}
        <FieldMessage error={error} />
      </Card>
    </>
  );
}
