import { useTranslation } from 'react-i18next';

import type { Door } from '@/api/generated';
import { Banner } from '@/components/ui';
import { LocationRefusedBanner } from '@/features/positioning/components/location-refused-banner';
import type { PositionWatch } from '@/features/positioning/hooks/use-position';
import { usePositioningPreference } from '@/features/positioning/hooks/use-positioning-preference';

/** Offers indoor positioning, or explains why it fails, if any of `doors` has a position. */
export function PositioningNotice({ doors, watch }: { doors: Door[]; watch: PositionWatch }) {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = usePositioningPreference();

  if (doors.every((door) => door.lat === null)) {
    return null;
  }
  if (isEnabled === undefined) {
    return (
      <Banner
        tone="info"
        icon="near-me"
        message={t('settings.positioning.offer')}
        action={{ label: t('settings.positioning.enable'), onPress: () => setIsEnabled(true) }}
      />
    );
  }
  switch (watch.position?.status) {
    case 'refused':
      return <LocationRefusedBanner onOpenSettings={watch.openSettings} />;
    case 'unavailable':
      return <Banner icon="crosshairs-question" message={t('settings.positioning.unavailable')} />;
    default:
      return null;
  }
}
