import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { type PositionResult, useAdapters } from '@/platform';

type LocateButtonProps = {
  onLocate: (position: Extract<PositionResult, { status: 'located' }>) => void;
  refusedMessage?: string;
  unavailableMessage?: string;
};

export function LocateButton({ onLocate, refusedMessage, unavailableMessage }: LocateButtonProps) {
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
          message={refusedMessage ?? t('sites.location.refused')}
          action={{ label: t('sites.location.settings'), onPress: openSystemSettings }}
        />
      )}
      {status === 'unavailable' && (
        <Banner
          icon="crosshairs-question"
          message={unavailableMessage ?? t('sites.location.unavailable')}
        />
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
