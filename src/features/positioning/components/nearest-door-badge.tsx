import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function NearestDoorBadge({ distanceMeters }: { distanceMeters: number }) {
  const { t } = useTranslation();
  const meters = Math.max(1, Math.round(distanceMeters));

  return (
    <Badge
      tone="success"
      icon="near-me"
      label={t('settings.positioning.nearest', { meters })}
      className="self-start"
    />
  );
}
