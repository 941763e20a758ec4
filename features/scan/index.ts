export { ScanProgress, type ProgressStage } from './components/scan-progress';
export { ScanResult } from './components/scan-result';
export { useDisposable } from './hooks/use-disposable';
export { PIECE_NOT_FOUND_STATUS } from './piece-not-found';
