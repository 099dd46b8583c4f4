import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { cn } from 'tailwind-variants';

import type { SceneIcon } from '@/api/generated';
import { ChoiceGrid, Icon, IconTile, Sheet, TONES } from '@/components/ui';
import { SCENE_ICONS } from '@/features/scenes/scene-icons';

const ICON_VALUES = Object.keys(SCENE_ICONS) as SceneIcon[];

type SceneIconFieldProps = { value: SceneIcon; onChange: (value: SceneIcon) => void };

export function SceneIconField({ value, onChange }: SceneIconFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, tone } = SCENE_ICONS[value];
  const options = ICON_VALUES.map((option) => ({
    value: option,
    label: t(`scenes.icons.${option}`),
    image: <IconTile {...SCENE_ICONS[option]} />,
  }));

  function selectIcon(nextValue: SceneIcon) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('scenes.editor.iconLabel', { name: t(`scenes.icons.${value}`) })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className={cn(
          'h-14.5 flex-row items-center rounded-field pr-1.5 pl-3.5 active:opacity-70',
          TONES[tone].surface,
        )}
      >
        <Icon name={icon} size={28} color={tone} />
        <Icon name="chevron-down" size={18} color={tone} />
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('scenes.editor.icon')}>
        <ChoiceGrid
          label={t('scenes.editor.icon')}
          options={options}
          value={value}
          onChange={selectIcon}
        />
      </Sheet>
    </>
  );
}
