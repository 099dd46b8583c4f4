import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Banner, IconButton, IconTile, ListRow } from '@/components/ui';
import type { DoorPosition } from '@/features/access/door-form';
import { LocateButton } from '@/features/sites/components/locate-button';
import { formatCoordinate } from '@/features/sites/coordinates';

const LOW_ACCURACY_METERS = 20;

function describePosition({ lat, lng, accuracyMeters }: DoorPosition, t: TFunction): string {
  return accuracyMeters === null
    ? `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`
    : t('access.settings.accuracy', { meters: Math.ceil(accuracyMeters) });
}

type DoorPositionFieldProps = {
  value: DoorPosition | null;
  onChange: (position: DoorPosition | null) => void;
};

export function DoorPositionField({ value, onChange }: DoorPositionFieldProps) {
  const { t } = useTranslation();

  return (
    <>
      {value ? (
        <ListRow
          leading={<IconTile icon="map-marker-check-outline" tone="success" />}
          title={t('access.settings.hasPosition')}
          subtitle={describePosition(value, t)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              variant="secondary"
              label={t('access.settings.clearPosition')}
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <ListRow
          leading={<IconTile icon="map-marker-outline" />}
          title={t('access.settings.noPosition')}
          subtitle={t('access.settings.positionHint')}
        />
      )}
      {(value?.accuracyMeters ?? 0) > LOW_ACCURACY_METERS && (
        <Banner icon="crosshairs-question" message={t('access.settings.lowAccuracy')} />
      )}
      <LocateButton
        onLocate={onChange}
        refusedMessage={t('access.settings.locationRefused')}
        unavailableMessage={t('access.settings.locationUnavailable')}
      />
    </>
  );
}
