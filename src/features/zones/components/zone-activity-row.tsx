import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneActivity } from '@/api/generated';
import { type IconName, IconTile, ListRow, Text, type Tone } from '@/components/ui';
import { describeActivityCause, describeActivityChange } from '@/features/zones/zone-activity';
import { MODE_APPEARANCES } from '@/features/zones/zone-modes';
import { formatSiteTime } from '@/lib/time';

function getAppearance({ kind, cause, mode, level }: ZoneActivity): { icon: IconName; tone: Tone } {
  if (cause === 'intrusion') {
    return { icon: 'shield-alert-outline', tone: 'danger' };
  }
  if (cause === 'authorised_entry') {
    return { icon: 'shield-lock-open-outline', tone: 'info' };
  }
  if (kind !== 'lights_changed') {
    return MODE_APPEARANCES[mode];
  }
  if (level === null) {
    return { icon: 'palette-outline', tone: 'secondary' };
  }
  return level
    ? { icon: 'lightbulb-on', tone: 'warning' }
    : { icon: 'lightbulb-off-outline', tone: 'neutral' };
}

export const ZoneActivityRow = memo(function ZoneActivityRow({ entry }: { entry: ZoneActivity }) {
  const { t } = useTranslation();

  return (
    <View accessible>
      <ListRow
        leading={<IconTile {...getAppearance(entry)} />}
        title={describeActivityChange(entry, t)}
        subtitle={describeActivityCause(entry, t)}
        trailing={
          <Text variant="caption" color="muted" isTabular>
            {formatSiteTime(entry.at)}
          </Text>
        }
      />
    </View>
  );
});
