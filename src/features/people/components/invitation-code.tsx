import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Membership } from '@/api/generated';
import { Banner, Button, showToast, Text, useThemeColor } from '@/components/ui';
import { useSite } from '@/features/sites/hooks/use-site';
import { useAdapters } from '@/platform';

const QR_CODE_SIZE = 148;

/** An invitation's QR code and typed code, with Copy and Share. */
export function InvitationCode({ invitation }: { invitation: Membership }) {
  const { siteId, email, inviteCode: code, inviteLink: link } = invitation;
  const { t } = useTranslation();
  const { shareText } = useAdapters();
  const siteName = useSite(siteId).data?.name;
  // Scanners need dark modules on a light quiet zone. These tokens are the same in both themes.
  const moduleColor = useThemeColor('on-primary');
  const backgroundColor = useThemeColor('thumb');

  if (!code || !link) {
    return (
      <Banner tone="info" icon="eye-off-outline" message={t('people.invitation.codeHidden')} />
    );
  }

  const showFailure = () => showToast({ tone: 'danger', title: t('errors.unexpected') });
  const copyCode = () =>
    setStringAsync(code).then(
      () => showToast({ title: t('people.invitation.copied') }),
      showFailure,
    );
  const shareInvitation = () =>
    shareText(t('people.invitation.shareMessage', { siteName, link, code, email })).catch(
      showFailure,
    );

  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label={t('people.invitation.qrCode')}
        className="self-center rounded-tile border border-divider p-5"
        style={{ backgroundColor }}
      >
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={moduleColor}
          backgroundColor={backgroundColor}
        />
      </View>
      <View className="items-center">
        <Text variant="caption" color="muted">
          {t('people.invitation.code')}
        </Text>
        <Text selectable variant="title" className="text-center tracking-[1.5px]">
          {code}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          icon="content-copy"
          label={t('people.invitation.copy')}
          onPress={copyCode}
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          icon="share-variant-outline"
          label={t('people.invitation.share')}
          onPress={shareInvitation}
          className="grow"
        />
      </View>
    </View>
  );
}
