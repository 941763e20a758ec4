import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

export interface StillCameraProps {
  onReady: (camera: CameraView) => void;
  onError: (error: Error) => void;
}

export function StillCamera({ onReady, onError }: StillCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  return (
    <CameraView
      ref={cameraRef}
      style={styles.camera}
      animateShutter={false}
      onCameraReady={() => {
        if (cameraRef.current) onReady(cameraRef.current);
      }}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

const styles = StyleSheet.create({
  // iOS crops the photo to the shape of the view, so the view has the shape of the sensor.
  camera: { width: '100%', aspectRatio: 3 / 4 },
});
