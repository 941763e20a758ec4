import { Component } from 'react';
import { View } from 'react-native';

// Replaces expo-camera. A test fires the view's events itself.

export const mockTakePicture = jest.fn();

export class CameraView extends Component {
  takePictureAsync = mockTakePicture;

  render() {
    return <View testID="still-camera" {...this.props} />;
  }
}
