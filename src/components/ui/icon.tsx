import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { type ThemeColor, useThemeColor } from './use-theme-color';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; color?: ThemeColor };

export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useThemeColor(color)} />;
}
