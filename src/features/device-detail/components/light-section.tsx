import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Device } from '@/api/generated';
import { identifyDeviceMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button, Card, showToast } from '@/components/ui';
import { DeviceHero } from '@/features/device-detail/components/device-hero';
import { LightPanel } from '@/features/devices/components/light-panel';
import { useIsOnline } from '@/lib/connection';

export function LightSection({ device }: { device: Device }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const identifyDevice = useMutation({
    ...identifyDeviceMutation(),
    onSuccess: () => showToast({ title: t('deviceDetail.blink.sent') }),
    onError: (error) =>
      showToast({
        title: t('deviceDetail.blink.failed'),
        message: getErrorMessage(error),
        tone: 'danger',
      }),
  });

  if (device.state !== 'online') {
    return <DeviceHero device={device} />;
  }
  return (
    <Card className="gap-3">
      <LightPanel device={device} />
      <Button
        variant="secondary"
        icon="lightbulb-on-outline"
        label={t('deviceDetail.blink.action')}
        isLoading={identifyDevice.isPending}
        isDisabled={!isOnline}
        onPress={() => identifyDevice.mutate({ path: { deviceId: device.id } })}
      />
    </Card>
  );
}
