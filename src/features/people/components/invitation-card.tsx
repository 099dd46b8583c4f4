import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership } from '@/api/generated';
import { Banner, Card, Icon, Text } from '@/components/ui';
import { InvitationCode } from '@/features/people/components/invitation-code';
import { ResendButton } from '@/features/people/components/resend-button';
import { useInvitationExpiry } from '@/features/people/hooks/use-invitation-expiry';

export function InvitationCard({ invitation }: { invitation: Membership }) {
  const { t } = useTranslation();
  const { isExpired, expiryText } = useInvitationExpiry(invitation);

  return (
    <Card className="gap-2 pb-2">
      {isExpired ? (
        <Banner message={t('people.invitation.expiredMessage')} />
      ) : (
        <InvitationCode invitation={invitation} />
      )}
      <View className="flex-row items-center gap-2 px-1">
        <Icon name="clock-outline" size={18} color="muted" />
        <Text variant="caption" color="muted" className="flex-1">
          {expiryText}
        </Text>
        <ResendButton invitation={invitation} />
      </View>
    </Card>
  );
}
