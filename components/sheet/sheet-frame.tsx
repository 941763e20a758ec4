import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useLatestCallback } from '@/hooks/use-latest-callback';

const CLOSED_INDEX = -1;
const ANIMATION_CONFIG = { duration: 260 };

export interface SheetProps {
  title: string;
  /** Called when the sheet has slid away. The caller then unmounts it. */
  onClose: () => void;
  /** Stops a swipe or a tap outside from closing the sheet, which would lose input or progress. */
  isProtected?: boolean;
  children: ReactNode;
}

export function useSheetContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: Math.max(insets.bottom, SCREEN_PADDING),
  };
}

/** Replaces the library's background, which is an empty stop for a screen reader. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

/** Closes a keyboard that is open at mount, which a sheet would not notice and would stay behind. */
function useIsKeyboardDismissed(): boolean {
  const [isDismissed, setIsDismissed] = useState(() => !KeyboardController.isVisible());
  useEffect(() => {
    if (!isDismissed) void KeyboardController.dismiss().then(() => setIsDismissed(true));
  }, [isDismissed]);
  return isDismissed;
}

/**
 * A bottom sheet that opens when mounted; its child is one of the library's scrollables. It is part
 * of its screen, so a pushed route covers it and it is still there on return.
 */
export function SheetFrame({ title, onClose, isProtected, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isKeyboardDismissed = useIsKeyboardDismissed();
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const handleClosed = useLatestCallback(onClose);

  // The library's own onClose is skipped if the keyboard moves during the closing animation.
  useAnimatedReaction(
    () => animatedIndex.get() <= CLOSED_INDEX,
    (isClosed, wasClosed) => {
      if (isClosed && wasClosed === false) scheduleOnRN(handleClosed);
    },
  );

  const closeSheet = useCallback(() => {
    Keyboard.dismiss();
    // Closing a sheet that has not started to open would leave it mounted and invisible.
    if (animatedIndex.get() <= CLOSED_INDEX) handleClosed();
    else sheetRef.current?.forceClose();
  }, [animatedIndex, handleClosed]);

  const renderHeader = useCallback(
    () => (
      <View style={styles.header}>
        <IconButton icon="close" label="Close" background="fill" onPress={closeSheet} />
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          style={styles.title}
          isCentered
          isCompact
        >
          {title}
        </AppText>
      </View>
    ),
    [title, closeSheet],
  );

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={CLOSED_INDEX}
        pressBehavior={isProtected ? 'none' : 'close'}
      />
    ),
    [isProtected],
  );

  return (
    <Overlay onDismiss={closeSheet}>
      {isKeyboardDismissed && (
        <BottomSheet
          ref={sheetRef}
          // The default, true, merges the sheet's controls into one element for VoiceOver.
          accessible={false}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top + 8}
          enablePanDownToClose={!isProtected}
          // Content panning competes with the iOS picker wheel.
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          handleComponent={renderHeader}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          animatedIndex={animatedIndex}
        >
          {children}
        </BottomSheet>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 13,
    paddingTop: 13,
    paddingBottom: 8,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});
