import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, TRANSITION_DURATION_MS } from './layout';
import { useSheetStackEntry, useLayerAccessibilityProps } from './sheet-stack';
import { DIRECTION_THRESHOLD } from './use-slider';

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };
/** By default the sheet's pan activates in any direction, and cancels a slider's horizontal drag. */
const PAN_OFFSET_Y: [number, number] = [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD];

export type SheetVisibilityProps = { isOpen: boolean; onClose: () => void };

type SheetModalProps = PropsWithChildren<SheetVisibilityProps> & {
  canSwipeToClose?: boolean;
  isFullHeight?: boolean;
};

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-sheet bg-card" />;
}

function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-11 rounded-full bg-fill-strong" />
    </View>
  );
}

/** A controlled modal sheet. A swipe, a backdrop tap and Android back each call `onClose`. */
export function SheetModal({
  isOpen,
  onClose,
  canSwipeToClose = true,
  isFullHeight = false,
  children,
}: SheetModalProps) {
  const { top } = useSafeAreaInsets();
  // The gap is not part of `topInset`: after a window resize the library ignores position 0.
  const maxHeight = useWindowDimensions().height - top - GAP;
  const snapPoints = useMemo(
    () => (isFullHeight ? [maxHeight] : undefined),
    [isFullHeight, maxHeight],
  );
  const accessibilityProps = useLayerAccessibilityProps(useSheetStackEntry(isOpen));
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // Read through a ref, so that a new `onClose` neither remounts the backdrop nor reorders the
  // back handlers of stacked sheets.
  const onCloseRef = useRef(onClose);

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  // Not a layout effect: the library's inner ref is detached while a commit re-renders the sheet.
  useEffect(() => {
    // Calling dismiss() on a modal that is not presented blocks its next present().
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  // A modal that unmounts while open still reports its dismissal, which must not call `onClose`.
  useEffect(
    () => () => {
      isPresentedRef.current = false;
    },
    [],
  );

  const handleDismiss = useCallback(() => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onCloseRef.current();
    }
  }, []);

  // The library can drop a dismiss() made as the opening animation starts, and open anyway.
  const handleChange = useCallback((index: number) => {
    if (index >= 0 && !isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={() => onCloseRef.current()}
      />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top}
      maxDynamicContentSize={maxHeight}
      snapPoints={snapPoints}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={canSwipeToClose}
      activeOffsetY={PAN_OFFSET_Y}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        className="flex-1"
        {...accessibilityProps}
      >
        {children}
      </View>
    </BottomSheetModal>
  );
}
