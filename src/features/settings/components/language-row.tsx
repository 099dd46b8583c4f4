import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui';
import { PreferenceRow } from '@/features/settings/components/preference-row';
import { LANGUAGE_PREFERENCES, useLanguagePreference } from '@/lib/i18n/language';

export function LanguageRow() {
  const { t } = useTranslation();
  const [preference, setPreference] = useLanguagePreference();

  return (
    <PreferenceRow
      leading={<IconTile icon="translate" tone="secondary" />}
      title={t('settings.language.title')}
      options={LANGUAGE_PREFERENCES.map((value) => ({
        value,
        label: t(`settings.language.${value}`),
      }))}
      value={preference}
      onChange={setPreference}
    />
  );
}
