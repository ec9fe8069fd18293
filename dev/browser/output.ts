import type { PrintService, SharingService } from '@/lib/device/types';

/** A page cannot write a PDF, so the preview hands over the HTML that the phone would render. */
export const browserPrinting: PrintService = {
  createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};

/** Downloads the file. */
export const browserSharing: SharingService = {
  async shareFile({ uri, fileName }) {
    const { type } = await (await fetch(uri)).blob();
    const download = type === 'text/html' ? `${fileName}.html` : fileName;
    Object.assign(document.createElement('a'), { href: uri, download }).click();
  },
  shareText: ({ text, fileName, mime }) =>
    browserSharing.shareFile({
      uri: URL.createObjectURL(new Blob([text], { type: mime })),
      fileName,
      mime,
    }),
};
