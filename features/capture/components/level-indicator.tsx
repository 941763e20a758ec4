import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useSubscription } from '@/hooks/use-subscription';

import { MAX_TILT_DEG } from '../hooks/use-ar-status';

const MAX_LEVEL_TILT_DEG = 15;
const MAX_BUBBLE_OFFSET = 9;

/** A spirit level, whose bubble is centred and green while the phone is parallel to the table. */
export function LevelIndicator(): ReactNode {
  const { ar } = useServices();
  const tiltDeg = useSharedValue(0);
  const [isLevel, setIsLevel] = useState(true);

  useSubscription(ar.onCameraPose, (pose) => {
    tiltDeg.set(pose.tiltDeg);
    setIsLevel(pose.tiltDeg <= MAX_LEVEL_TILT_DEG);
  });
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -MAX_BUBBLE_OFFSET * Math.min(1, tiltDeg.get() / MAX_TILT_DEG) }],
  }));

  return (
    <View
      accessible
      aria-label={isLevel ? 'Phone is level' : 'Phone is tilted'}
      style={styles.indicator}
    >
      <View style={styles.vial}>
        <Animated.View
          style={[
            styles.bubble,
            { backgroundColor: isLevel ? FIXED_COLORS.confirmed : FIXED_COLORS.highlight },
            bubbleStyle,
          ]}
        />
      </View>
      <AppText variant="captionStrong" color="white" isCompact>
        {isLevel ? 'Level' : 'Tilted'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, alignItems: 'center', gap: 2 },
  vial: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
  },
  bubble: { width: 10, height: 10, borderRadius: RADII.pill },
});
