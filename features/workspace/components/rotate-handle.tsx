import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
  ZoomIn,
} from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';
import type { Viewport } from '@/lib/viewport/viewport';
import type { Point } from '@/types/geometry';
import type { Placement } from '@/types/piece';

import { getRotateHandlePoint } from '../piece-gesture';

const HANDLE_SIZE = 22;
const READOUT_WIDTH = 48;
const READOUT_GAP = 8;

// A TextInput is the one text element whose content can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface RotateHandleProps {
  topCenter: Point;
  placement: DerivedValue<Placement>;
  liveViewport: DerivedValue<Viewport>;
  viewWidth: number;
}

/** The selected piece's rotate handle, with its angle beside it. */
export function RotateHandle({
  topCenter,
  placement,
  liveViewport,
  viewWidth,
}: RotateHandleProps): ReactNode {
  const { colors } = useTheme();

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getRotateHandlePoint(topCenter, placement.get(), liveViewport.get());
    return {
      transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }],
    };
  });
  const readoutStyle = useAnimatedStyle(() => {
    const { x } = getRotateHandlePoint(topCenter, placement.get(), liveViewport.get());
    const fitsOnRight = x + HANDLE_SIZE + READOUT_GAP + READOUT_WIDTH < viewWidth;
    return {
      transform: [
        { translateX: fitsOnRight ? HANDLE_SIZE + READOUT_GAP : -READOUT_WIDTH - READOUT_GAP },
      ],
    };
  });
  const readoutProps = useAnimatedProps(() => {
    const text = `${Math.round(placement.get().rotationDeg) % 360}°`;
    return { text, defaultValue: text };
  });

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <Animated.View
        testID="rotate-handle"
        entering={ZoomIn.duration(150)}
        style={[styles.handle, { backgroundColor: colors.text }]}
      >
        <View style={[styles.handleDot, { backgroundColor: colors.background }]} />
      </Animated.View>
      <AnimatedTextInput
        testID="angle-readout"
        editable={false}
        allowFontScaling={false}
        animatedProps={readoutProps}
        style={[
          styles.readout,
          { backgroundColor: colors.text, color: colors.onPrimary },
          readoutStyle,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0 },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  handleDot: { width: 8, height: 8, borderRadius: RADII.pill },
  readout: {
    position: 'absolute',
    top: -1,
    width: READOUT_WIDTH,
    height: HANDLE_SIZE + 2,
    padding: 0,
    borderRadius: RADII.pill,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 13,
    textAlign: 'center',
  },
});
