import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DeviceImage, EmptyState } from '@/components/ui';
import { StreamPlayer } from '@/features/cameras/components/stream-player';
import { useAnnouncement } from '@/lib/announcements';
import { useIsForeground } from '@/platform';

/** Counts the app's returns from the background since the caller mounted. */
function useResumeCount(): number {
  const isForeground = useIsForeground();
  const [state, setState] = useState({ isForeground, resumeCount: 0 });
  if (state.isForeground !== isForeground) {
    setState({ isForeground, resumeCount: state.resumeCount + (isForeground ? 1 : 0) });
  }
  return state.resumeCount;
}

/** Plays `streamUrl`, or offers Retry after a failure. It holds no connection unless `isActive`. */
export function LiveView({ streamUrl, isActive }: { streamUrl: string; isActive: boolean }) {
  const { t } = useTranslation();
  const resumeCount = useResumeCount();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);
  useAnnouncement(hasFailed ? t('cameras.unavailable.title') : undefined);

  if (hasFailed) {
    return (
      <Card className="px-0 py-2">
        <EmptyState
          artwork={<DeviceImage type="camera" size={120} />}
          title={t('cameras.unavailable.title')}
          message={t('cameras.unavailable.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
        />
      </Card>
    );
  }
  return (
    <View className="aspect-[1.6] overflow-hidden rounded-card bg-card">
      {/* A resumed player would show old footage as live, so `key` starts a new connection. */}
      {isActive && (
        <StreamPlayer key={resumeCount} streamUrl={streamUrl} onFailure={reportFailure} />
      )}
    </View>
  );
}
