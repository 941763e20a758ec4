import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CanvasFrame } from '@/components/canvas/canvas-frame';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ControlPanel } from '@/components/ui/control-panel';
import type { Action } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useBackHandler } from '@/hooks/use-back-handler';
import type { Size } from '@/types/geometry';
import type { PhotoCalibration } from '@/types/vision';

/** What the mat and sheet steps both receive. */
export interface CalibrationStep {
  photoUri: string | null;
  sizePx: Size;
  /** What the user confirmed before coming back to this step. */
  previousCalibration: PhotoCalibration | null;
  /** Switches to the other way of giving the scale, where there is one. */
  alternative?: Action;
  progress: ReactNode;
  onConfirm: (calibration: PhotoCalibration) => void;
  onBack: () => void;
}

interface CalibrationLayoutProps {
  step: CalibrationStep;
  canvas: ReactNode;
  question: string;
  /** Null until the user has given enough to compute the scale. */
  calibration: PhotoCalibration | null;
  sheet: ReactNode;
  children: ReactNode;
}

export function CalibrationLayout({
  step,
  canvas,
  question,
  calibration,
  sheet,
  children,
}: CalibrationLayoutProps): ReactNode {
  useBackHandler(step.onBack);
  return (
    <Screen overlay={step.progress ?? sheet}>
      <ScreenHeader title="Set the scale" onBack={step.onBack}>
        {step.alternative && (
          <Button {...step.alternative} variant="secondary" style={styles.alternative} isSmall />
        )}
      </ScreenHeader>
      <CanvasFrame>{canvas}</CanvasFrame>
      <ControlPanel>
        <AppText variant="bodyStrong">{question}</AppText>
        {children}
        <Button
          label="Find pieces"
          disabled={!calibration}
          onPress={() => calibration && step.onConfirm(calibration)}
        />
      </ControlPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  alternative: { marginRight: 10 },
});
