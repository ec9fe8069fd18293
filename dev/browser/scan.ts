import type { ScanServices, TagReader } from '@/lib/device/scan';

import { browserCamera } from './camera';
import { usePresented } from '../preview/controls';

/** A short walk from the demo's north plant. */
const POSITION = { lat: 45.811_02, lng: 4.864_37, accuracyMetres: 8 };

/** Reads the tag that the toolbar presents after the read has started. */
function createTagReader(): TagReader {
  let finishRead: ((tagId: string | null) => void) | undefined;
  usePresented.subscribe(({ tagId }) => {
    if (tagId === null) return;
    usePresented.setState({ tagId: null });
    finishRead?.(tagId);
  });
  return {
    readTag: () => new Promise((resolve) => (finishRead = resolve)),
    cancelRead: async () => finishRead?.(null),
  };
}

export const browserScanServices: ScanServices = {
  camera: browserCamera,
  tagReader: createTagReader(),
  position: { getCurrentPosition: async () => POSITION },
};
