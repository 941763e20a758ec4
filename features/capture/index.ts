export { CameraDeniedMessage } from './components/camera-denied-message';
export { CaptureModeSheet } from './components/capture-mode-sheet';
export { CaptureScreen } from './components/capture-screen';
