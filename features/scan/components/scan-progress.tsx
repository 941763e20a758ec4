import type { ReactNode } from 'react';

import type { ScanStage } from '@/types/vision';

import { ProgressCard } from './progress-card';

export type ProgressStage = 'capturing' | ScanStage;

const STAGES: Record<ProgressStage, { message: string; fraction: number }> = {
  capturing: { message: 'Keep holding still', fraction: 0.1 },
  decoding: { message: 'Reading the photo', fraction: 0.25 },
  registering: { message: 'Lining up the photo', fraction: 0.4 },
  calibrating: { message: 'Looking for a mat grid', fraction: 0.55 },
  segmenting: { message: 'Finding the pieces', fraction: 0.72 },
  refining: { message: 'Following the edges', fraction: 0.9 },
};

export function ScanProgress({
  stage,
  onCancel,
}: {
  stage: ProgressStage;
  onCancel: () => void;
}): ReactNode {
  return <ProgressCard {...STAGES[stage]} onCancel={onCancel} />;
}
