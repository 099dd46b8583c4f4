import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, DeviceImage, ListGroup, ListRow, Text } from '@/components/ui';
import { Viewfinder } from '@/features/devices/components/viewfinder';
import type { Camera } from '@/features/devices/hooks/use-camera';
import { type SerialScanOptions, useSerialScan } from '@/features/devices/hooks/use-serial-scan';
import { useIsOnline } from '@/lib/connection';
import { useAdapters } from '@/platform';

const HELP_IMAGES = { device: 'pir', gateway: 'gateway' } as const;

type SerialScannerProps = SerialScanOptions &
  PropsWithChildren<{ camera: Camera; onTypeSerial: () => void }>;

export function SerialScanner({
  camera,
  onTypeSerial,
  children,
  ...scanOptions
}: SerialScannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openSystemSettings } = useAdapters();
  const { kind, isPaused } = scanOptions;
  const { error, handleScan } = useSerialScan({ ...scanOptions, isPaused: isPaused || !isOnline });
  const { status } = camera;
  const hasCameraFailed = status === 'refused' || status === 'unavailable';
  const prompt = hasCameraFailed ? status : kind;

  return (
    <View className="grow gap-5 pt-4">
      <Viewfinder
        hasCameraFailed={hasCameraFailed}
        isTorchOn={camera.isTorchOn}
        onScan={handleScan}
        onStatusChange={camera.setStatus}
      />
      {error ? (
        <Banner tone="danger" message={error} />
      ) : (
        <View className="gap-1 px-4">
          <Text role="heading" variant="title" className="text-center">
            {t(`devices.scanner.prompts.${prompt}.title`)}
          </Text>
          <Text color="muted" className="text-center">
            {t(`devices.scanner.prompts.${prompt}.message`)}
          </Text>
        </View>
      )}
      <View className="grow gap-3 self-center">
        <Button
          variant={hasCameraFailed ? 'primary' : 'secondary'}
          icon="keyboard-outline"
          label={t('devices.scanner.typeSerial')}
          isDisabled={!isOnline}
          onPress={onTypeSerial}
        />
        {status === 'refused' && (
          <Button
            variant="secondary"
            icon="cog-outline"
            label={t('devices.scanner.openSettings')}
            onPress={openSystemSettings}
          />
        )}
      </View>
      <View className="gap-3">
        {children}
        <ListGroup>
          <ListRow
            leading={<DeviceImage type={HELP_IMAGES[kind]} size={48} />}
            title={t('devices.scanner.helpTitle')}
            subtitle={t(`devices.${kind}.help`)}
          />
        </ListGroup>
      </View>
    </View>
  );
}
