import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { ZoneMode } from '@/api/generated';
import { Card, Icon, Spinner, Text, TONES } from '@/components/ui';
import { MODE_APPEARANCES, ZONE_MODES } from '@/features/zones/zone-modes';
import { playSelectionHaptic } from '@/lib/haptics';

type ModeSelectorProps = {
  value: ZoneMode;
  /** Also called for the selected mode, because selecting any mode ends an override. */
  onChange: (mode: ZoneMode) => void;
  isLoading: boolean;
  isDisabled: boolean;
};

export function ModeSelector({ value, onChange, isLoading, isDisabled }: ModeSelectorProps) {
  const { t } = useTranslation();

  function selectMode(mode: ZoneMode) {
    playSelectionHaptic();
    onChange(mode);
  }

  function renderOption(mode: ZoneMode) {
    const { icon, tone } = MODE_APPEARANCES[mode];
    const isSelected = mode === value;
    const isBusy = isSelected && isLoading;
    const { color, surface } = TONES[isSelected && !isDisabled ? tone : 'neutral'];

    return (
      <Pressable
        key={mode}
        role="radio"
        aria-checked={isSelected}
        aria-busy={isBusy}
        disabled={isDisabled}
        onPress={() => selectMode(mode)}
        className={cn(
          'min-h-14.5 flex-1 items-center justify-center gap-0.5 rounded-[18px] py-1.5 active:opacity-70',
          isSelected && surface,
          isDisabled && 'opacity-70',
        )}
      >
        <View className="h-6 justify-center">
          {isBusy ? <Spinner /> : <Icon name={icon} size={22} color={color} />}
        </View>
        <Text variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {t(`zones.modes.${mode}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <Card role="radiogroup" aria-label={t('zones.modes.label')} className="flex-row p-1.25">
      {ZONE_MODES.map(renderOption)}
    </Card>
  );
}
