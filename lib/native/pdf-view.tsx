import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/lib/device/document';

const FIT_TO_WIDTH = 0;
// Enough to read the terminals of an A3 wiring diagram on a phone.
const MAX_SCALE = 8;

export function NativePdfView({ uri, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_TO_WIDTH}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
