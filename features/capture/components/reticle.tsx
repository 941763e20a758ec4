import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import { useProject } from '@/context/project-context';
import { useServices } from '@/context/services-context';
import { useHaptics } from '@/hooks/use-haptics';
import { useSubscription } from '@/hooks/use-subscription';
import { applyHomography } from '@/lib/geometry/homography';
import { getDirectionDeg, getDistance } from '@/lib/geometry/point';
import { findSnapTarget, getLastPoint } from '@/lib/trace/selectors';
import type { Trace } from '@/lib/trace/trace';
import { formatLength } from '@/lib/units/format';

/** The segment is a scaled view. At this width, rounding to pixels does not show in its length. */
const SEGMENT_LAYOUT_WIDTH = 320;

const SIZE = 68;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 30,
  fill: 'none',
  strokeDasharray: [37.1, 10],
  strokeDashoffset: -5,
};

/** The aiming mark at the centre of the view, with the segment that a tap would add and its length. */
export function Reticle({ trace }: { trace: Trace }): ReactNode {
  const { ar } = useServices();
  const units = useProject((state) => state.project.units);
  const playHaptic = useHaptics();
  const [lengthLabel, setLengthLabel] = useState<string | null>(null);
  const [isSnapped, setIsSnapped] = useState(false);
  const segment = useSharedValue({ length: 0, directionDeg: 0 });
  const lastPoint = trace.strokeStartIndex === null ? getLastPoint(trace) : null;

  useSubscription(ar.onCameraPose, ({ planeToView, reticlePoint }) => {
    const isOnFirstPoint = reticlePoint !== null && findSnapTarget(trace, reticlePoint) !== null;
    if (isOnFirstPoint && !isSnapped) playHaptic('selection');
    setIsSnapped(isOnFirstPoint);
    setLengthLabel(
      lastPoint && reticlePoint && formatLength(getDistance(lastPoint, reticlePoint), units),
    );
    if (!lastPoint || !reticlePoint) return;
    const [center, start] = [reticlePoint, lastPoint].map((point) =>
      applyHomography(planeToView, point),
    );
    segment.set({
      length: getDistance(center, start),
      directionDeg: getDirectionDeg(center, start),
    });
  });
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
  const hasSegment = lastPoint !== null && lengthLabel !== null;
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
