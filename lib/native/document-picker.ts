import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerService } from '@/lib/device/document';

export const nativeDocumentPicker: DocumentPickerService = {
  async pickFile(mimeTypes) {
    // Access to the provider's own file ends with the picker, so it hands over a copy.
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
      base64: false,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, mime: asset.mimeType, size: asset.size };
  },
};
