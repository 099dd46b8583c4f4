import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScopedTheme } from 'uniwind';

import { OfflineBanner } from '@/components/offline-banner';
import {
  IconButton,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import type { Camera } from '@/features/devices/hooks/use-camera';

type ScannerLayoutProps = PropsWithChildren<{ title: string; camera: Camera }>;

function TorchButton({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="switch"
      aria-checked={camera.isTorchOn}
      variant={camera.isTorchOn ? 'primary' : 'card'}
      icon="flashlight"
      label={t('devices.scanner.torch')}
      onPress={camera.toggleTorch}
    />
  );
}

/** A screen that is dark in both themes. */
export function ScannerLayout({ title, camera, children }: ScannerLayoutProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();

  return (
    <ScopedTheme theme="dark">
      <View className="flex-1 bg-background" style={{ paddingTop: top }}>
        {isFocused && <StatusBar style="light" />}
        <ScreenHeader
          title={title}
          backVariant="close"
          onBack={navigation.goBack}
          action={camera.status === 'ready' && <TorchButton camera={camera} />}
        />
        <ScreenScrollView>
          <OfflineBanner />
          {children}
        </ScreenScrollView>
      </View>
    </ScopedTheme>
  );
}

export function ScannerSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-5 pt-4">
      <Skeleton className="aspect-square w-4/5 max-w-80 rounded-sheet" />
      <Skeleton className="h-6 w-56" />
      <Skeleton className="h-11 w-52 rounded-full" />
    </SkeletonGroup>
  );
}
