import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Text } from '@/components/ui';
import { Viewfinder } from '@/features/devices/components/viewfinder';
import { parseInviteCode } from '@/features/invitations/invite-code';
import { type CameraStatus, useAdapters } from '@/platform';

export function InviteScanner({ onCode }: { onCode: (inviteCode: string) => void }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isScanInvalid, setIsScanInvalid] = useState(false);
  const hasCameraFailed = status === 'refused' || status === 'unavailable';
  const settingsAction = { label: t('invitations.scanner.settings'), onPress: openSystemSettings };

  function handleScan(text: string) {
    const inviteCode = parseInviteCode(text);
    setIsScanInvalid(inviteCode === null);
    if (inviteCode) {
      onCode(inviteCode);
    }
  }

  return (
    <View className="gap-3 pt-3 pb-1">
      <Viewfinder
        hasCameraFailed={hasCameraFailed}
        isTorchOn={false}
        onScan={handleScan}
        onStatusChange={setStatus}
      />
      {hasCameraFailed ? (
        <Banner
          icon="camera-off-outline"
          message={t(`invitations.scanner.${status}`)}
          action={status === 'refused' ? settingsAction : undefined}
        />
      ) : (
        <Text color="muted" className="text-center">
          {t('invitations.scanner.prompt')}
        </Text>
      )}
      {isScanInvalid && <Banner tone="danger" message={t('invitations.scanner.invalid')} />}
    </View>
  );
}
