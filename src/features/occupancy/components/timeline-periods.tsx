import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneTimeline } from '@/api/generated';
import { Badge, Button, Text } from '@/components/ui';
import {
  formatTrackPeriods,
  MAX_UNLISTED_GAP_MINUTES,
  RECORDED_TRACKS,
} from '@/features/occupancy/timeline';

const TRACK_TONES = { occupied: 'success', lit: 'warning' } as const;

/** The text alternative of `TimelineChart`, collapsed by default. */
export function TimelinePeriods({ timeline }: { timeline: ZoneTimeline }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (RECORDED_TRACKS.every((name) => timeline[name].segments.length === 0)) {
    return (
      <Text variant="caption" color="muted" className="py-3 text-center">
        {t('occupancy.timeline.empty')}
      </Text>
    );
  }
  return (
    <View className="gap-3">
      <Button
        variant="secondary"
        size="small"
        icon={isExpanded ? 'chevron-up' : 'format-list-bulleted'}
        label={t(`occupancy.timeline.${isExpanded ? 'hideTimes' : 'showTimes'}`)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          {RECORDED_TRACKS.map((name) => (
            <View key={name} accessible className="gap-1.5">
              <Text variant="label">{t(`occupancy.timeline.tracks.${name}`)}</Text>
              <View className="flex-row flex-wrap gap-1.5">
                {formatTrackPeriods(timeline[name], t).map((period) => (
                  <Badge key={period} label={period} tone={TRACK_TONES[name]} />
                ))}
              </View>
            </View>
          ))}
          <Text variant="caption" color="muted">
            {t('occupancy.timeline.mergeHint', { minutes: MAX_UNLISTED_GAP_MINUTES })}
          </Text>
        </>
      )}
    </View>
  );
}
