import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IllustratedMessage } from '@/components/illustrations/illustrated-message';
import { Sheet } from '@/components/sheet/sheet';
import { Button } from '@/components/ui/button';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SCREEN_PADDING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { CameraDeniedMessage } from '@/features/capture';
import { ScanProgress } from '@/features/scan';
import { useTask } from '@/hooks/use-task';
import type { PickedPhoto } from '@/services/photo-picker';
import type { ScanStage } from '@/types/vision';

import { type LoadedPhoto, loadPhoto } from '../load-photo';

export function PhotoSource({ onLoad }: { onLoad: (photo: LoadedPhoto) => void }): ReactNode {
  const { cameraPermission, contours, photoPicker } = useServices();
  const task = useTask();
  const [stage, setStage] = useState<ScanStage | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function loadFrom(getPhoto: () => Promise<PickedPhoto | null>): void {
    setIsCameraDenied(false);
    task.run(async (signal) => {
      const photo = await getPhoto();
      if (!photo) return;
      setStage('decoding');
      onLoad(
        await loadPhoto(photo, contours, { signal, onStage: setStage }).finally(() =>
          setStage(null),
        ),
      );
    });
  }

  async function takePhoto(): Promise<PickedPhoto | null> {
    if ((await cameraPermission.requestAccess()) === 'granted') return photoPicker.takePhoto();
    setIsCameraDenied(true);
    return null;
  }

  const libraryButton = (
    <Button
      label="Choose a photo"
      icon="image-outline"
      variant="secondary"
      onPress={() => loadFrom(photoPicker.pickPhoto)}
    />
  );

  function renderOverlay(): ReactNode {
    if (stage) return <ScanProgress stage={stage} onCancel={task.cancel} />;
    return (
      isCameraDenied && (
        <Sheet title="Take a photo" onClose={() => setIsCameraDenied(false)}>
          <CameraDeniedMessage Container={MessageBlock}>{libraryButton}</CameraDeniedMessage>
        </Sheet>
      )
    );
  }

  return (
    <Screen overlay={renderOverlay()}>
      <ScreenHeader title="Use a photo" />
      <IllustratedMessage
        illustration="mat"
        title="Photograph from above"
        message="Lay the pieces on a cutting mat, or beside an A4 or Letter sheet. That is how Oaktag knows their true size."
      />
      <View style={styles.actions}>
        <Button label="Take a photo" icon="camera-outline" onPress={() => loadFrom(takePhoto)} />
        {libraryButton}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, paddingHorizontal: SCREEN_PADDING },
});
