import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitleHeader } from '@/components/ui';
import { useSite } from '@/features/sites/hooks/use-site';

type SiteTabHeaderProps = { siteId: string; title: string; actions?: ReactNode };

export function SiteTabHeader({ siteId, title, actions }: SiteTabHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: site } = useSite(siteId);

  return (
    <LargeTitleHeader
      title={title}
      actions={actions}
      overline={{
        label: site?.name ?? t('sites.title'),
        hint: t('sites.switchHint'),
        onPress: () => navigation.dispatch(StackActions.popTo('SiteList')),
      }}
    />
  );
}
