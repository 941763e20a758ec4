export { CaptureGuide, GuideScreen } from './components/capture-guide';
export { useOpenHelp } from './hooks/use-open-help';
