import { useTranslation } from 'react-i18next';

import type { EnergyPolicy, EnergyReport } from '@/api/generated';
import { IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import {
  formatLimit,
  POLICY_LIMITS,
  TARIFF_FRACTION_DIGITS,
} from '@/features/energy-policy/policy-form';
import { useNumberFormatters } from '@/lib/number-format';

export function PolicySummary({ policy, report }: { policy: EnergyPolicy; report: EnergyReport }) {
  const { t } = useTranslation();
  const { formatKwh, formatNumber } = useNumberFormatters();
  const { kwhPerDay, origin } = report.baseline;
  const baselineText =
    kwhPerDay !== null && origin
      ? t(`energyPolicy.baseline.${origin}`, { kwh: formatKwh(kwhPerDay) })
      : t('energyPolicy.notSet');
  const tariffText =
    policy.tariffPerKwh === null
      ? t('energyPolicy.notSet')
      : t('energyPolicy.tariff.value', {
          price: formatNumber(policy.tariffPerKwh, TARIFF_FRACTION_DIGITS),
          currency: policy.currency,
        });
  const subMeterNames = report.meters.filter((meter) => meter.isSubMeter).map(({ name }) => name);

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="leaf" tone="success" />}
          title={t('energyPolicy.baseline.title')}
          subtitle={baselineText}
        />
        <ListRow
          leading={<IconTile icon="cash" tone="warning" />}
          title={t('energyPolicy.tariff.title')}
          subtitle={tariffText}
        />
        <ListRow
          leading={<IconTile icon="meter-electric-outline" tone="info" />}
          title={t('energyPolicy.subMeters.title')}
          subtitle={subMeterNames.join(', ') || t('energyPolicy.subMeters.none')}
        />
      </ListGroup>
      <ListGroup>
        {POLICY_LIMITS.map((limit) => (
          <ListRow
            key={limit.name}
            title={t(`energyPolicy.limits.${limit.name}.label`)}
            subtitle={t(`energyPolicy.limits.${limit.name}.hint`)}
            trailing={<Text variant="label">{formatLimit(limit, policy[limit.name], t)}</Text>}
          />
        ))}
      </ListGroup>
    </>
  );
}
