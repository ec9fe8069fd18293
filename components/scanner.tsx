import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { INK, OUTLINE_WIDTH, RADIUS, SPACING, TONES, WHITE } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { usePalette } from '@/hooks/use-palette';

import { Button, type ButtonProps } from './button';
import { CameraFrame } from './camera-frame';
import { Card } from './card';
import { Illustration } from './illustration';
import { Column } from './layout';
import { Text } from './text';

/** A code counts as a new scan once it has been out of view for this long. */
const RESCAN_DELAY_MS = 1500;

const FRAME_HEIGHT = 280;
const LARGE_FRAME_HEIGHT = 560;
const TARGET_SIZE = 168;
const CORNER_SIZE = 40;
const CORNER_WIDTH = 6;
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

function Target(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <View style={styles.targetArea}>
        <View style={styles.target}>
          {CORNERS.map((position, index) => (
            <View key={index} style={[styles.corner, position]} />
          ))}
        </View>
      </View>
      <Text variant="caption" color={WHITE} align="center" style={styles.instruction}>
        {t('scan.instruction')}
      </Text>
    </View>
  );
}

interface CameraOffProps {
  hint: string;
  action: Pick<ButtonProps, 'label' | 'onPress'>;
}

function CameraOff({ hint, action }: CameraOffProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column padding="xl" gap="lg">
        <Column align="center" gap="lg">
          <Illustration variant="alert" icon="no-photography" />
          <Column gap="sm">
            <Text variant="heading" role="heading" align="center">
              {t('scan.cameraOff')}
            </Text>
            <Text color="secondaryText" align="center">
              {hint}
            </Text>
          </Column>
        </Column>
        <Button {...action} />
      </Column>
    </Card>
  );
}

interface ScannerProps {
  /** Called once each time that a code comes into view. */
  onScan: (code: string) => void;
  /** False releases the camera. */
  isActive?: boolean;
  /** For a tablet's screen. */
  isLarge?: boolean;
}

interface ViewfinderProps extends Pick<ScannerProps, 'onScan'> {
  height: number;
  onError: () => void;
}

function Viewfinder({ height, onScan, onError }: ViewfinderProps): ReactNode {
  const { camera, clock } = useServices();
  const lastSeenTimes = useRef(new Map<string, number>());

  function handleScan(code: string): void {
    const time = clock.now().getTime();
    const lastSeenTime = lastSeenTimes.current.get(code) ?? -Infinity;
    lastSeenTimes.current.set(code, time);
    if (time - lastSeenTime > RESCAN_DELAY_MS) onScan(code);
  }

  return (
    <CameraFrame style={{ height }}>
      {(isTorchOn) => (
        <>
          <camera.ScannerView isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
          <Target />
        </>
      )}
    </CameraFrame>
  );
}

/** The camera, reading barcodes and QR codes, or the reason why it is off. */
export function Scanner({ onScan, isActive = true, isLarge }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isGranted = useCameraPermission(isActive);
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted === false) {
    const action = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
    return <CameraOff hint={t('scan.cameraDenied')} action={action} />;
  }
  if (hasFailed) {
    const action = { label: t('common.retry'), onPress: () => setHasFailed(false) };
    return <CameraOff hint={t('scan.cameraUnavailable')} action={action} />;
  }
  const height = isLarge ? LARGE_FRAME_HEIGHT : FRAME_HEIGHT;
  if (!isGranted || !isActive) {
    return <View style={[styles.placeholder, { height, borderColor: palette.outline }]} />;
  }
  return <Viewfinder height={height} onScan={onScan} onError={() => setHasFailed(true)} />;
}

const styles = StyleSheet.create({
  placeholder: { borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.card, backgroundColor: INK },
  overlay: { flex: 1, pointerEvents: 'none' },
  targetArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  target: { width: TARGET_SIZE, height: TARGET_SIZE },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderColor: TONES.yellow.fill,
  },
  instruction: { flexShrink: 0, padding: SPACING.sm, backgroundColor: INK },
});
