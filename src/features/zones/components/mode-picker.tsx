import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';

import type { ZoneMode } from '@/api/generated';
import { Card, Icon, Spinner, Text, TONES } from '@/components/ui';
import { MODE_APPEARANCES, ZONE_MODES } from '@/features/zones/zone-modes';
import { playSelectionHaptic } from '@/lib/haptics';

type ModePickerProps<Mode extends ZoneMode> = {
  modes: readonly Mode[];
  value: Mode;
  /** Also called for the selected mode, because selecting any mode ends an override. */
  onChange: (mode: Mode) => void;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** `outlined` is for a sheet, whose background is the card colour. */
  variant?: 'card' | 'outlined';
};

/** A row of modes above the selected mode's explanation. */
export function ModePicker<Mode extends ZoneMode>({
  modes,
  value,
  onChange,
  isLoading = false,
  isDisabled = false,
  variant = 'outlined',
}: ModePickerProps<Mode>) {
  const { t } = useTranslation();

  function selectMode(mode: Mode) {
    playSelectionHaptic();
    onChange(mode);
  }

  function renderOption(mode: Mode) {
    const { icon, tone } = MODE_APPEARANCES[mode];
    const modeKey: ZoneMode = mode;
    const isSelected = mode === value;
    const isBusy = isSelected && isLoading;
    const { color, surface } = TONES[isSelected && !isDisabled ? tone : 'neutral'];
    // The neutral tone's text colour is also that of an unselected option.
    const textColor = isSelected && !isDisabled && tone === 'neutral' ? 'foreground' : color;

    return (
      <Pressable
        key={mode}
        role="radio"
        aria-checked={isSelected}
        aria-busy={isBusy}
        accessibilityHint={t(`zones.modeExplanations.${modeKey}`)}
        disabled={isDisabled}
        onPress={() => selectMode(mode)}
        className={cn(
          'min-h-14.5 shrink grow items-center gap-0.5 rounded-[18px] px-1 py-1.75 active:opacity-70',
          // Five equal columns would be narrower than the longest label on a small phone.
          modes.length < ZONE_MODES.length && 'basis-0',
          isSelected && surface,
          isDisabled && 'opacity-70',
        )}
      >
        <View className="h-6 justify-center">
          {isBusy ? <Spinner /> : <Icon name={icon} size={22} color={textColor} />}
        </View>
        <Text
          variant="captionStrong"
          color={textColor}
          numberOfLines={2}
          adjustsFontSizeToFit
          className="min-w-9 text-center"
        >
          {t(`zones.modes.${modeKey}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <Card className={cn('p-1.25', variant === 'outlined' && 'border-divider shadow-none')}>
      <View role="radiogroup" aria-label={t('zones.modes.label')} className="flex-row">
        {modes.map(renderOption)}
      </View>
      <Text variant="caption" color="muted" className="px-2 py-1.5 text-center">
        {t(`zones.modeExplanations.${value}`)}
      </Text>
    </Card>
  );
}
