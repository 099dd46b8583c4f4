import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useAdapters } from '@/platform';

type LocateButtonProps = { onLocate: (position: { lat: number; lng: number }) => void };

export function LocateButton({ onLocate }: LocateButtonProps) {
  const { t } = useTranslation();
  const { location, openSystemSettings } = useAdapters();
  const positionRequest = useMutation({
    mutationFn: location.getCurrentPosition,
    onSuccess: (result) => {
      if (result.status === 'located') {
        onLocate(result);
      }
    },
  });
  const status = positionRequest.data?.status;

  return (
    <>
      {status === 'refused' && (
        <Banner
          icon="map-marker-off-outline"
          message={t('sites.location.refused')}
          action={{ label: t('sites.location.settings'), onPress: openSystemSettings }}
        />
      )}
      {status === 'unavailable' && (
        <Banner icon="crosshairs-question" message={t('sites.location.unavailable')} />
      )}
      <Button
        variant="secondary"
        size="small"
        icon="crosshairs-gps"
        label={t('sites.location.use')}
        isLoading={positionRequest.isPending}
        onPress={() => positionRequest.mutate()}
      />
    </>
  );
}
