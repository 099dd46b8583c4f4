import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MeterUse } from '@/api/generated';
import { Badge, DeviceImage, Icon, ListGroup, SectionHeader, Text } from '@/components/ui';
import { ShareBar } from '@/features/energy/components/share-bar';
import { useFormatEnergy } from '@/features/energy/hooks/use-format-energy';
import { useNumberFormatters } from '@/lib/number-format';

type MeterRowProps = { meter: MeterUse; isSelected: boolean; onPress: () => void };

function MeterRow({ meter, isSelected, onPress }: MeterRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useNumberFormatters();
  const formatEnergy = useFormatEnergy();
  const { name, kwh, sharePercent, isSubMeter } = meter;

  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <DeviceImage type="meter" size={44} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          {isSelected && <Icon name="check-circle" size={18} color="success" />}
          <Text variant="label" color={kwh === null ? 'muted' : 'foreground'} isTabular>
            {kwh === null ? t('common.chart.missing') : formatEnergy(kwh)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {sharePercent !== null && (
            <Text variant="caption" color="muted">
              {t('energy.meters.share', { percent: formatPercent(sharePercent) })}
            </Text>
          )}
          {isSubMeter && <Badge label={t('energy.meters.subMeter')} tone="info" />}
        </View>
        {sharePercent !== null && (
          <ShareBar
            percent={sharePercent}
            className={isSubMeter ? 'bg-chart-blue' : 'bg-chart-lime'}
          />
        )}
      </View>
    </Pressable>
  );
}

type MeterListProps = {
  meters: MeterUse[];
  selectedId: string | undefined;
  /** `meterId` is undefined for the whole site. */
  onSelect: (meterId: string | undefined) => void;
};

export function MeterList({ meters, selectedId, onSelect }: MeterListProps) {
  const { t } = useTranslation();
  const showAllAction = { label: t('energy.meters.showAll'), onPress: () => onSelect(undefined) };

  return (
    <>
      <SectionHeader
        title={t('energy.meters.title')}
        action={selectedId ? showAllAction : undefined}
      />
      <ListGroup>
        {meters.map((meter) => (
          <MeterRow
            key={meter.id}
            meter={meter}
            isSelected={meter.id === selectedId}
            onPress={() => onSelect(meter.id)}
          />
        ))}
      </ListGroup>
      {meters.some((meter) => meter.isSubMeter) && (
        <Text variant="caption" color="muted" className="px-1">
          {t('energy.meters.subMeterNote')}
        </Text>
      )}
    </>
  );
}
