import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui';
import { PreferenceRow } from '@/features/settings/components/preference-row';
import { APPEARANCES, useAppearancePreference } from '@/lib/preferences';

export function AppearanceRow() {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useAppearancePreference();

  return (
    <PreferenceRow
      leading={<IconTile icon="theme-light-dark" tone="warning" />}
      title={t('settings.appearance.title')}
      options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
