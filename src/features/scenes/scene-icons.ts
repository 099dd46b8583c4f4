import type { SceneIcon } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';

type SceneIconDefinition = { icon: IconName; tone: Exclude<Tone, 'neutral' | 'danger'> };

export const SCENE_ICONS: Record<SceneIcon, SceneIconDefinition> = {
  lightbulb: { icon: 'lightbulb-on-outline', tone: 'warning' },
  sunrise: { icon: 'weather-sunset-up', tone: 'warning' },
  sun: { icon: 'white-balance-sunny', tone: 'warning' },
  moon: { icon: 'weather-night', tone: 'success' },
  presentation: { icon: 'presentation', tone: 'secondary' },
  meeting: { icon: 'account-group-outline', tone: 'info' },
  cleaning: { icon: 'broom', tone: 'info' },
  coffee: { icon: 'coffee-outline', tone: 'warning' },
  shopping: { icon: 'shopping-outline', tone: 'secondary' },
  delivery: { icon: 'truck-outline', tone: 'info' },
  party: { icon: 'party-popper', tone: 'secondary' },
  leaf: { icon: 'leaf', tone: 'success' },
};
