import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { CameraFrame } from '@/components/camera-frame';
import { Sheet } from '@/components/sheet';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import type { CaptureViewProps, Shutter } from '@/lib/device/scan';

interface CaptureSheetProps extends Pick<CaptureViewProps, 'onCapture' | 'onError'> {
  onClose: () => void;
}

export function CaptureSheet({ onClose, ...viewProps }: CaptureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const shutterRef = useRef<Shutter>(null);

  const footer = (
    <Button
      variant="primary"
      icon="photo-camera"
      label={t('photos.capture')}
      onPress={() => shutterRef.current?.release()}
    />
  );
  return (
    <Sheet title={t('photos.take')} body="fill" onClose={onClose} footer={footer}>
      <CameraFrame style={styles.frame}>
        {(isTorchOn) => (
          <camera.CaptureView shutterRef={shutterRef} isTorchOn={isTorchOn} {...viewProps} />
        )}
      </CameraFrame>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
