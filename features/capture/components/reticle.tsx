import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import type { Trace } from '@/lib/trace/trace';

import { useReticle } from '../hooks/use-reticle';

/** The segment is a scaled view. At this width, rounding to pixels does not show in its length. */
const SEGMENT_LAYOUT_WIDTH = 320;

const SIZE = 68;
const RING_RADIUS = 30;
const RING_GAP = 10;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  fill: 'none',
  // Four arcs, with a gap centred on each axis.
  strokeDasharray: [(Math.PI * RING_RADIUS) / 2 - RING_GAP, RING_GAP],
  strokeDashoffset: -RING_GAP / 2,
};

/** The aiming mark at the centre of the view, with the segment that a tap would add and its length. */
export function Reticle({ trace }: { trace: Trace }): ReactNode {
  const { isSnapped, segment, lengthLabel } = useReticle(trace);
  const segmentStyle = useAnimatedStyle(() => {
    const { length, directionDeg } = segment.get();
    return {
      transform: [
        { rotate: `${directionDeg}deg` },
        { translateX: length / 2 },
        { scaleX: length / SEGMENT_LAYOUT_WIDTH },
      ],
    };
  });

  const { white, backdrop, confirmed, highlight } = FIXED_COLORS;
  const hasSegment = lengthLabel !== null;
  return (
    <View style={styles.center}>
      {hasSegment && <Animated.View style={[styles.segment, segmentStyle]} />}
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={backdrop} strokeWidth={4} />
        <Circle {...RING} stroke={isSnapped ? confirmed : white} strokeWidth={2.5} />
        <Circle cx={RING.cx} cy={RING.cy} r={3.5} fill={highlight} stroke={backdrop} />
      </Svg>
      {hasSegment && (
        <View style={styles.label}>
          <AppText variant="detailStrong" color="ink" isCompact>
            {isSnapped ? 'Tap to close' : lengthLabel}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  segment: {
    position: 'absolute',
    width: SEGMENT_LAYOUT_WIDTH,
    height: 2,
    backgroundColor: FIXED_COLORS.highlight,
  },
  label: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: 36,
    marginBottom: 14,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
  },
});
