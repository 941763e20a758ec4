import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IllustratedMessage } from '@/components/illustrations/illustrated-message';
import { Sheet } from '@/components/sheet/sheet';
import { Button } from '@/components/ui/button';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SCREEN_PADDING } from '@/constants/theme';
import { CameraDeniedMessage } from '@/features/capture';
import { ScanProgress } from '@/features/scan';

import { usePhotoLoader } from '../hooks/use-photo-loader';
import type { LoadedPhoto } from '../load-photo';

export function PhotoSource({ onLoad }: { onLoad: (photo: LoadedPhoto) => void }): ReactNode {
  const { stage, isCameraDenied, takePhoto, pickPhoto, cancelLoading, dismissDenial } =
    usePhotoLoader(onLoad);

  const libraryButton = (
    <Button label="Choose a photo" icon="image-outline" variant="secondary" onPress={pickPhoto} />
  );

  function renderOverlay(): ReactNode {
    if (stage) return <ScanProgress stage={stage} onCancel={cancelLoading} />;
    return (
      isCameraDenied && (
        <Sheet title="Take a photo" onClose={dismissDenial}>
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
        <Button label="Take a photo" icon="camera-outline" onPress={takePhoto} />
        {libraryButton}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, paddingHorizontal: SCREEN_PADDING },
});
