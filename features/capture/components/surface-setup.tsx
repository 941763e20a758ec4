import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { FIXED_COLORS } from '@/constants/theme';

import { CameraChrome } from './camera-chrome';
import { PlaneOverlay } from './plane-overlay';
import { SURFACE_GRID_FIGURES } from '../plane-figures';

const SWEEP_DISTANCE = 36;
const SWEEP_DURATION_MS = 1300;

/** A table top in perspective, with its grid. */
const TABLE_PATH = 'M40 4h100l36 60H4ZM30 20h120M18 40h144M73 4L61 64M107 4l12 60';

function SweepAnimation(): ReactNode {
  const offset = useSharedValue(-SWEEP_DISTANCE);
  const phoneStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(SWEEP_DISTANCE, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [offset]);

  return (
    <View style={styles.center}>
      <View style={styles.tile}>
        <Animated.View style={phoneStyle}>
          <Icon name="cellphone" size={56} color="white" />
        </Animated.View>
        <Svg width={180} height={68}>
          <Path
            d={TABLE_PATH}
            fill="none"
            stroke={FIXED_COLORS.white}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

interface SurfaceSetupProps {
  isPlaneLocked: boolean;
  /** Why tracking is limited, if it is. */
  trackingHint: string | undefined;
  overlay: ReactNode;
}

export function SurfaceSetup({
  isPlaneLocked,
  trackingHint,
  overlay,
}: SurfaceSetupProps): ReactNode {
  return (
    <CameraChrome
      status={
        isPlaneLocked
          ? { tone: 'success', message: 'Surface found' }
          : { message: 'Move phone slowly over the table', detail: trackingHint }
      }
      background={
        isPlaneLocked ? <PlaneOverlay figures={SURFACE_GRID_FIGURES} /> : <SweepAnimation />
      }
      overlay={overlay}
    />
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tile: {
    alignItems: 'center',
    gap: 8,
    padding: 26,
    borderRadius: 32,
    backgroundColor: FIXED_COLORS.cameraPanel,
  },
});
