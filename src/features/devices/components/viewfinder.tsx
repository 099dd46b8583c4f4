import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon } from '@/components/ui';
import { type QrScannerProps, useAdapters } from '@/platform';

const frameVariants = tv({
  base: 'aspect-square w-4/5 max-w-80 items-center justify-center self-center overflow-hidden rounded-sheet border-4 border-primary bg-fill',
  variants: { hasCameraFailed: { true: 'border-fill-strong' } },
});

type ViewfinderProps = QrScannerProps & { hasCameraFailed: boolean };

export function Viewfinder({ hasCameraFailed, ...scannerProps }: ViewfinderProps) {
  const { QrScanner } = useAdapters();
  // Only one camera preview can be active, and the stack keeps covered screens mounted.
  const isFocused = useIsFocused();

  return (
    <View className={frameVariants({ hasCameraFailed })}>
      {isFocused && <QrScanner {...scannerProps} />}
      {hasCameraFailed && <Icon name="camera-off-outline" size={64} color="muted" />}
    </View>
  );
}
