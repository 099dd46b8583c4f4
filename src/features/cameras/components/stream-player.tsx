import { VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeviceImage, IconButton, Spinner, Text } from '@/components/ui';
import { useStreamPlayer } from '@/features/cameras/hooks/use-stream-player';

const VIDEO_STYLE = { width: '100%', height: '100%' } as const;
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' } as const;

function ConnectingOverlay() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('cameras.connecting')}
      className="absolute inset-0 items-center justify-center gap-3 bg-card"
    >
      <DeviceImage type="camera" size={96} />
      <View className="flex-row items-center gap-2">
        <Spinner />
        <Text color="muted">{t('cameras.connecting')}</Text>
      </View>
    </View>
  );
}

type StreamPlayerProps = { streamUrl: string; onFailure: () => void };

/** One connection to `streamUrl`. Fills its parent. */
export function StreamPlayer({ streamUrl, onFailure }: StreamPlayerProps) {
  const { t } = useTranslation();
  const videoRef = useRef<VideoView>(null);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const stream = useStreamPlayer({ streamUrl, isFullscreen, onFailure });

  return (
    <>
      <VideoView
        ref={videoRef}
        player={stream.player}
        style={VIDEO_STYLE}
        contentFit={isFullscreen ? 'contain' : 'cover'}
        nativeControls={isFullscreen}
        fullscreenOptions={FULLSCREEN_OPTIONS}
        // The Live Text button of iOS would appear under the sound and full-screen buttons.
        allowsVideoFrameAnalysis={false}
        // Android does not clip the default SurfaceView to rounded corners.
        surfaceType="textureView"
        onFullscreenEnter={() => setIsFullscreen(true)}
        onFullscreenExit={() => setIsFullscreen(false)}
      />
      {stream.isLive ? (
        <>
          <View className="absolute top-3 left-3 min-h-6 flex-row items-center gap-1.5 rounded-full bg-alarm px-2.5">
            <View className="size-2 rounded-full bg-on-alarm" />
            <Text variant="captionStrong" color="on-alarm">
              {t('cameras.live')}
            </Text>
          </View>
          <View className="absolute right-3 bottom-3 flex-row gap-2">
            <IconButton
              icon={stream.isMuted ? 'volume-off' : 'volume-high'}
              label={t(stream.isMuted ? 'cameras.unmute' : 'cameras.mute')}
              onPress={stream.toggleMuted}
            />
            <IconButton
              icon="fullscreen"
              label={t('cameras.fullScreen')}
              onPress={() => void videoRef.current?.enterFullscreen()}
            />
          </View>
        </>
      ) : (
        <ConnectingOverlay />
      )}
    </>
  );
}
