import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { IconButton, Screen, SegmentedControl } from '@/components/ui';
import { AccessLog } from '@/features/access/components/access-log';
import { DoorList } from '@/features/access/components/door-list';
import { InviteSheet } from '@/features/people/components/invite-sheet';
import { PeopleList } from '@/features/people/components/people-list';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import { useIsOnline } from '@/lib/connection';
import type { AccessSegment, SiteTabProps } from '@/lib/navigation';

const SEGMENTS: AccessSegment[] = ['doors', 'people', 'log'];

export function AccessScreen({ navigation, route }: SiteTabProps<'Access'>) {
  const { siteId, segment = 'doors' } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const setSegment = (value: AccessSegment) => navigation.setParams({ segment: value });

  return (
    <Screen>
      <SiteTabHeader
        siteId={siteId}
        title={t('access.title')}
        actions={
          <IconButton
            icon="account-plus-outline"
            variant="primary"
            label={t('access.invite')}
            isDisabled={!isOnline}
            onPress={() => setIsInviteOpen(true)}
          />
        }
      />
      <View className="gap-3 px-4 pb-3">
        <OfflineBanner />
        <SegmentedControl
          label={t('access.title')}
          options={SEGMENTS.map((value) => ({ value, label: t(`access.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'doors' && <DoorList siteId={siteId} onOpenLog={() => setSegment('log')} />}
      {segment === 'people' && <PeopleList siteId={siteId} />}
      {segment === 'log' && <AccessLog siteId={siteId} />}
      <InviteSheet siteId={siteId} isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
    </Screen>
  );
}
