import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES } from '@/constants/tokens';

import { Text } from './text';

const SMALL_FONT_SIZE = 22;
const LINE_HEIGHT_RATIO = 1.2;
/** The width of a capital of the title's font, averaged over a word and rounded up. */
const CAPITAL_WIDTH_EM = 0.8;

/** A header's title. It shrinks until its longest word fits between the header's buttons. */
export function ScreenTitle({ title, isSmall }: { title: string; isSmall: boolean }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);

  const baseSize = isSmall ? SMALL_FONT_SIZE : TEXT_STYLES.title.fontSize;
  const maxWordLength = Math.max(...title.split(' ').map((word) => word.length));
  const fontSize = Math.min(
    baseSize * Math.min(fontScale, MAX_FONT_SCALES.title),
    width / (maxWordLength * CAPITAL_WIDTH_EM),
  );
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Text
        variant="title"
        role="heading"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {title}
      </Text>
    </View>
  );
}
