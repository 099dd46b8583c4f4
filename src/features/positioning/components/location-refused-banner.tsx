import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function LocationRefusedBanner({ onOpenSettings }: { onOpenSettings: () => void }) {
  const { t } = useTranslation();

  return (
    <Banner
      icon="map-marker-off-outline"
      message={t('settings.positioning.refused')}
      action={{ label: t('sites.location.settings'), onPress: onOpenSettings }}
    />
  );
}
