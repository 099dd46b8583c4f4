import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { EnergyBaseline, EnergyReport, Zone } from '@/api/generated';
import {
  Badge,
  Banner,
  Button,
  Card,
  type IconName,
  IconTile,
  ListRow,
  Text,
  type Tone,
} from '@/components/ui';
import { ManualModeSheet } from '@/features/energy-policy/components/manual-mode-sheet';
import {
  formatMeasurementDay,
  getMeasurementStatus,
  hasMainMeter,
  type MeasurementStatus,
} from '@/features/energy-policy/measurement';
import { useIsOnline } from '@/lib/connection';
import { useNumberFormatters } from '@/lib/number-format';

const MAX_LISTED_ZONE_COUNT = 12;

const STATUS_TILES: Record<MeasurementStatus, { icon: IconName; tone: Tone }> = {
  idle: { icon: 'meter-electric-outline', tone: 'info' },
  paused: { icon: 'pause', tone: 'warning' },
  running: { icon: 'timer-sand', tone: 'success' },
  complete: { icon: 'check', tone: 'success' },
};

function DayProgress({ baseline }: { baseline: EnergyBaseline }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: baseline.requiredDayCount }, (_, index) => (
        <View
          key={index}
          className={cn(
            'h-2 flex-1 rounded-full',
            index < baseline.measuredDayCount ? 'bg-primary' : 'bg-fill',
          )}
        />
      ))}
    </View>
  );
}

function PendingZones({ zones, onSwitch }: { zones: Zone[]; onSwitch?: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const overflowCount = zones.length - MAX_LISTED_ZONE_COUNT;

  return (
    <View className="gap-3 border-t border-divider pt-3">
      <Text variant="captionStrong">
        {t('energyPolicy.measurement.pendingZones', { count: zones.length })}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {zones.slice(0, MAX_LISTED_ZONE_COUNT).map(({ id, name }) => (
          <Badge key={id} label={name} />
        ))}
        {overflowCount > 0 && (
          <Badge label={t('energyPolicy.measurement.moreZones', { count: overflowCount })} />
        )}
      </View>
      {onSwitch && (
        <Button
          variant="secondary"
          label={t('energyPolicy.measurement.start')}
          onPress={onSwitch}
          isDisabled={!isOnline}
        />
      )}
    </View>
  );
}

type MeasurementCardProps = {
  siteId: string;
  report: EnergyReport;
  zones: Zone[];
  canEdit: boolean;
};

export function MeasurementCard({ siteId, report, zones, canEdit }: MeasurementCardProps) {
  const { t } = useTranslation();
  const { formatKwh } = useNumberFormatters();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { baseline } = report;
  const { kwhPerDay, origin, measuredDayCount: count, requiredDayCount: total } = baseline;
  const status = getMeasurementStatus(report, zones);
  const pendingZones = zones.filter(({ mode }) => mode !== 'manual');
  const isBlocked = status === 'idle' || status === 'paused';

  return (
    <Card className="gap-3 pt-1">
      <View>
        <ListRow
          leading={<IconTile {...STATUS_TILES[status]} />}
          title={t(`energyPolicy.measurement.titles.${status}`)}
          subtitle={
            status === 'running'
              ? formatMeasurementDay(baseline, t)
              : t('energyPolicy.measurement.measuredDays', { count, total })
          }
        />
        <DayProgress baseline={baseline} />
      </View>
      <Text variant="caption" color="muted">
        {origin === 'measured' && kwhPerDay !== null
          ? t('energyPolicy.measurement.result', { kwh: formatKwh(kwhPerDay) })
          : t('energyPolicy.measurement.requirements', { total })}
      </Text>
      {origin === 'entered' && status !== 'idle' && (
        <Banner tone="info" message={t('energyPolicy.measurement.overridden')} />
      )}
      {isBlocked && !hasMainMeter(report) && (
        <Banner
          message={t('energyPolicy.measurement.noMeter')}
          action={{
            label: t('energyPolicy.measurement.addMeter'),
            onPress: () => navigation.navigate('AddDevice', { siteId, type: 'meter' }),
          }}
        />
      )}
      {isBlocked && hasMainMeter(report) && pendingZones.length > 0 && (
        <PendingZones
          zones={pendingZones}
          onSwitch={canEdit ? () => setIsConfirming(true) : undefined}
        />
      )}
      <ManualModeSheet
        siteId={siteId}
        zones={pendingZones}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
