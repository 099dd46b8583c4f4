import { useCSSVariable } from 'uniwind';

export type ThemeColor =
  | 'background'
  | 'card'
  | 'card-border'
  | 'raised'
  | 'fill'
  | 'fill-strong'
  | 'divider'
  | 'foreground'
  | 'muted'
  | 'inverse'
  | 'primary'
  | 'on-primary'
  | 'success'
  | 'success-surface'
  | 'warning'
  | 'warning-surface'
  | 'info'
  | 'info-surface'
  | 'secondary'
  | 'secondary-surface'
  | 'danger'
  | 'danger-surface'
  | 'alarm'
  | 'on-alarm'
  | 'glow-left'
  | 'glow-right'
  | 'lit'
  | 'dimmer-start'
  | 'dimmer-end'
  | 'on-dimmer'
  | 'chart-lime'
  | 'chart-green'
  | 'chart-blue'
  | 'chart-violet'
  | 'chart-amber'
  | 'chart-pink'
  | 'heat'
  | 'fan'
  | 'thumb';

/** Returns the active theme's value of `--color-<name>`, for props that take no class name. */
export function useThemeColor(name: ThemeColor): string {
  return String(useCSSVariable(`--color-${name}`));
}
