import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListRow, Switch } from '@/components/ui';
import { LocationRefusedBanner } from '@/features/positioning/components/location-refused-banner';
import { usePositioningPreference } from '@/features/positioning/hooks/use-positioning-preference';
import { useAdapters } from '@/platform';

/** The indoor positioning switch. Turning it on requests the location permission. */
export function PositioningRow() {
  const { t } = useTranslation();
  const { location, openSystemSettings } = useAdapters();
  const [isEnabled = false, setIsEnabled] = usePositioningPreference();
  const positionRequest = useMutation({ mutationFn: location.getCurrentPosition });
  const title = t('settings.positioning.title');

  function changePreference(isOn: boolean) {
    setIsEnabled(isOn);
    if (isOn) {
      positionRequest.mutate();
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="near-me" tone="info" />}
        title={title}
        subtitle={t('settings.positioning.description')}
        trailing={<Switch label={title} isOn={isEnabled} onChange={changePreference} />}
      />
      {isEnabled && positionRequest.data?.status === 'refused' && (
        <View className="pb-4">
          <LocationRefusedBanner onOpenSettings={openSystemSettings} />
        </View>
      )}
    </>
  );
}
