import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { withForm } from '@/components/ui';
import { LocateButton } from '@/features/sites/components/locate-button';
import { formatCoordinate, splitCoordinatePair } from '@/features/sites/coordinates';
import { DEFAULT_SITE_VALUES } from '@/features/sites/site-form';

const FIELD_NAMES = ['lat', 'lng'] as const;
// The numeric keypads of iOS have no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const PositionFields = withForm({
  defaultValues: DEFAULT_SITE_VALUES,
  render: function PositionFields({ form }) {
    const { t } = useTranslation();
    const renderedValues = useStore(form.store, (state) => state.values);

    function setPosition(lat: string, lng: string) {
      form.setFieldValue('lat', lat);
      form.setFieldValue('lng', lng);
    }

    function applyPastedPair(text: string, previousText: string) {
      const pair = splitCoordinatePair(text);
      // Splitting a pair while it is typed would append the remaining digits to the wrong number.
      const isKeystroke = text.slice(0, -1) === previousText;
      if (pair && !isKeystroke) {
        setPosition(pair.lat, pair.lng);
      }
    }

    return (
      <>
        <View className="flex-row gap-3">
          {FIELD_NAMES.map((name) => (
            <form.AppField
              key={name}
              name={name}
              listeners={{ onChange: ({ value }) => applyPastedPair(value, renderedValues[name]) }}
            >
              {(field) => (
                <field.TextField
                  label={t(`sites.form.${name}`)}
                  placeholder={t('sites.form.optional')}
                  keyboardType={KEYBOARD_TYPE}
                  autoCorrect={false}
                  className="flex-1"
                />
              )}
            </form.AppField>
          ))}
        </View>
        <LocateButton
          onLocate={({ lat, lng }) => setPosition(formatCoordinate(lat), formatCoordinate(lng))}
        />
      </>
    );
  },
});
