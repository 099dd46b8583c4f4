import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
};

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center rounded-full bg-fill pl-4">
      <Icon name="magnify" color="muted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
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
