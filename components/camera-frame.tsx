import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { INK, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { IconButton } from './icon-button';

interface CameraFrameProps {
  /** Renders the camera's view, and anything that is drawn over it. */
  children: (isTorchOn: boolean) => ReactNode;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
}

/** The outlined box around a camera's picture, with the torch switch. */
export function CameraFrame({ children, style }: CameraFrameProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.frame, { borderColor: palette.outline }, style]}>
      {children(isTorchOn)}
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
    backgroundColor: INK,
  },
  torch: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
