import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';
import { tv } from './variants';

const searchFieldVariants = tv({
  base: 'flex-row items-center rounded-full pl-4',
  variants: { variant: { fill: 'bg-fill', card: 'border border-card-border bg-card' } },
});

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  variant?: 'fill' | 'card';
  maxLength?: number;
};

export function SearchField({
  value,
  onChangeText,
  placeholder,
  variant = 'fill',
  maxLength,
}: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <View className={searchFieldVariants({ variant })}>
      <Icon name="magnify" color="muted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 px-2 font-medium text-[16px] text-foreground outline-0"
      />
      {value !== '' && (
        <IconButton
          variant="ghost"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
