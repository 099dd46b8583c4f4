import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EnergyBaseline } from '@/api/generated';
import { Button, Card, Text } from '@/components/ui';
import { ShareBar } from '@/features/energy/components/share-bar';
import { formatMeasurementDay } from '@/features/energy-policy/measurement';
import { CardHeading } from '@/features/occupancy/components/card-heading';
import { useSite } from '@/features/sites/hooks/use-site';

function MeasuringProgress({ baseline }: { baseline: EnergyBaseline }) {
  const { t } = useTranslation();
  const { measuredDayCount, requiredDayCount } = baseline;
  const label = formatMeasurementDay(baseline, t);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={requiredDayCount}
      aria-valuenow={measuredDayCount}
      className="gap-2"
    >
      <Text variant="heading" isTabular>
        {label}
      </Text>
      <ShareBar percent={(measuredDayCount / requiredDayCount) * 100} className="bg-chart-lime" />
    </View>
  );
}

type BaselineCardProps = { siteId: string; baseline: EnergyBaseline };

/** For a site without a baseline: how to get one, and the progress of its measurement. */
export function BaselineCard({ siteId, baseline }: BaselineCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useSite(siteId).data?.role === 'owner';
  const { isMeasuring, measuredDayCount, requiredDayCount } = baseline;
  const state = isMeasuring ? 'measuring' : 'missing';

  return (
    <Card className="gap-3">
      <CardHeading
        icon={isMeasuring ? 'timer-sand' : 'leaf'}
        tone="success"
        title={t(`energy.baseline.${state}.title`)}
        subtitle={t(`energy.baseline.${state}.message`, { requiredDayCount })}
      />
      {isMeasuring && <MeasuringProgress baseline={baseline} />}
      {!isMeasuring && measuredDayCount > 0 && (
        <Text variant="caption" color="warning">
          {t('energy.baseline.paused', { measuredDayCount, requiredDayCount })}
        </Text>
      )}
      {isOwner ? (
        <Button
          size="small"
          variant={isMeasuring ? 'secondary' : 'primary'}
          label={t('energy.baseline.set')}
          onPress={() => navigation.navigate('EnergyPolicy', { siteId })}
        />
      ) : (
        <Text variant="captionStrong">{t('energy.baseline.ownerOnly')}</Text>
      )}
    </Card>
  );
}
