import { Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage } from '@/lib/announcements';

import { Icon } from './icon';
import { GAP, GUTTER, TAB_BAR_HEIGHT, TRANSITION_DURATION_MS, useBottomInset } from './layout';
import { useHasOpenSheet } from './sheet-stack';
import { Text } from './text';

const DURATIONS_MS = { success: 3000, danger: 6000 };

type ToastOptions = { title: string; message?: string; tone?: 'success' | 'danger' };

export function showToast({ title, message, tone = 'success' }: ToastOptions): void {
  showMessage({ message: title, description: message, type: tone, duration: DURATIONS_MS[tone] });
  announceMessage(message ? `${title}. ${message}` : title);
}

function Toast({ message: { message: title, description, type } }: MessageComponentProps) {
  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
    >
      <Pressable
        role="alert"
        onPress={() => hideMessage()}
        className="min-h-13 flex-row items-center gap-3 rounded-tile bg-foreground px-4 py-3.5 shadow-lg active:opacity-80"
      >
        <Icon
          name={type === 'success' ? 'check-circle-outline' : 'alert-circle-outline'}
          size={22}
          color="inverse"
        />
        <View className="flex-1">
          <Text variant="label" color="inverse">
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="inverse" className="opacity-75">
              {description}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </Animated.View>
  );
}

/**
 * Mounted once, after the sheet provider. Toasts clear the tab bar and pinned submit buttons, and
 * move to the top while a sheet is open.
 */
export function ToastHost() {
  const bottom = useBottomInset() + TAB_BAR_HEIGHT + GAP;
  const top = useSafeAreaInsets().top + GAP;
  const verticalPosition = useHasOpenSheet() ? { top } : { bottom };

  // Toast animates itself: FlashMessage's own animation ignores reduced motion.
  return (
    <FlashMessage
      position={{ ...verticalPosition, left: GUTTER, right: GUTTER }}
      animated={false}
      MessageComponent={Toast}
    />
  );
}
