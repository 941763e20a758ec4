import { ViroARScene, ViroARSceneNavigator } from '@reactvision/react-viro';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Tracker } from './tracker';
import type { ViroRenderer } from './viro-renderer';

const ANCHOR_DETECTION_TYPES = ['planesHorizontal'];

interface ViroCameraProps {
  /** Must not change, because the navigator reads its scene only once. */
  tracker: Tracker;
  onNavigator: ViroRenderer['setNavigator'];
}

/** The scene is empty and receives no touches: a child or a gesture can crash iOS at unmount. */
export function ViroCamera({ tracker, onNavigator }: ViroCameraProps): ReactElement {
  const renderScene = (): ReactElement => (
    <ViroARScene anchorDetectionTypes={ANCHOR_DETECTION_TYPES} {...tracker.sceneHandlers} />
  );
  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
      onLayout={(event) => tracker.setViewSize(event.nativeEvent.layout)}
    >
      <ViroARSceneNavigator
        ref={onNavigator}
        initialScene={{ scene: renderScene }}
        autofocus
        // The default provider is a hosted service.
        provider="none"
        // On iOS only LiDAR yields depth. ARCore also estimates it from motion, without a sensor.
        depthEnabled={Platform.OS === 'ios'}
      />
    </View>
  );
}
