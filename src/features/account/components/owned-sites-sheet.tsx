import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Site } from '@/api/generated';
import { Button, Sheet, Text } from '@/components/ui';

const SITE_LINKS = [
  { action: 'transfer', tab: { screen: 'Access', params: { segment: 'people' } }, variant: 'card' },
  { action: 'delete', tab: { screen: 'Settings' }, variant: 'danger' },
] as const;

type OwnedSitesSheetProps = { sites: Site[]; isOpen: boolean; onClose: () => void };

/** Lists the `sites` that prevent the deletion of their owner's account. */
export function OwnedSitesSheet({ sites, isOpen, onClose }: OwnedSitesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSiteTab(siteId: string, tab: (typeof SITE_LINKS)[number]['tab']) {
    onClose();
    navigation.dispatch(StackActions.popTo('SiteHome', { siteId, ...tab }));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('account.ownedSites.title', { count: sites.length })}
    >
      <Text color="muted">{t('account.ownedSites.message', { count: sites.length })}</Text>
      {sites.map(({ id, name }) => (
        <View key={id} className="gap-3 rounded-field bg-fill p-4">
          <Text variant="label">{name}</Text>
          <View className="flex-row flex-wrap gap-2">
            {SITE_LINKS.map(({ action, tab, variant }) => (
              <Button
                key={action}
                variant={variant}
                size="small"
                className="grow"
                label={t(`account.ownedSites.${action}`)}
                aria-label={t(`account.ownedSites.${action}Label`, { name })}
                onPress={() => openSiteTab(id, tab)}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
