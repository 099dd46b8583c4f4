import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InvitationPreview } from '@/api/generated';
import { Badge, Card, Text, ZoneArtwork } from '@/components/ui';

export function InvitationPreviewCard({ invitation }: { invitation: InvitationPreview }) {
  const { t } = useTranslation();
  const { inviterName, siteName, role } = invitation;

  return (
    <Card variant="lit" className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start gap-1">
          <Text variant="caption" color="muted">
            {t('invitations.preview.inviter', { inviterName })}
          </Text>
          <Text role="heading" variant="title">
            {siteName}
          </Text>
          <Badge
            tone="info"
            icon="account-outline"
            label={t(`sites.roles.${role}`)}
            className="mt-1"
          />
        </View>
        <ZoneArtwork kind="lobby" width={112} />
      </View>
      <Text variant="caption" color="muted">
        {t(role === 'occupant' ? 'invitations.preview.occupant' : 'invitations.preview.manager')}
      </Text>
    </Card>
  );
}
