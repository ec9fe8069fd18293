import printFonts from '@/assets/print-fonts.json';
import { INK, LIGHT_PALETTE, WHITE } from '@/constants/tokens';
import type { DeviceServices } from '@/lib/device/types';

import { Html, html } from './html';

// The renderer cannot read the app's bundled fonts, so the document carries its own.
const FONT_FACES = Object.entries(printFonts).map(
  ([weight, data]) =>
    `@font-face { font-family: Archivo; font-weight: ${weight}; src: url(data:font/woff2;base64,${data}); }`,
);

const BASE_STYLES = `
  ${FONT_FACES.join('')}
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  html { background: ${WHITE}; }
  body { padding: 12mm; box-decoration-break: clone; -webkit-box-decoration-break: clone;
    color: ${INK}; font: 500 11pt/1.4 Archivo, sans-serif; overflow-wrap: anywhere; }
  h1 { font-size: 20pt; font-weight: 900; line-height: 1.2; }
  h2, .band { font-size: 9.5pt; font-weight: 900; letter-spacing: 0.06em; text-transform: uppercase; }
  h2 { margin: 16pt 0 6pt; break-after: avoid; }
  .card { border: 2px solid ${INK}; border-radius: 8px; overflow: hidden; }
  .band { display: flex; justify-content: space-between; padding: 5pt 10pt; }
  .padded { padding: 10pt; }
  .secondary { color: ${LIGHT_PALETTE.secondaryText}; font-size: 9.5pt; }
  .code { font-family: ui-monospace, Menlo, monospace; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  tr + tr { border-top: 1px solid ${LIGHT_PALETTE.divider}; }
  td { padding: 6pt 10pt; }
  td:last-child:not(:first-child) { text-align: right; }`;

export interface PrintDocument {
  /** Also the name of the file. */
  title: string;
  language: string;
  body: Html;
  /** CSS added to the base styles. It must not hold users' text. */
  styles?: string;
}

export function renderDocument({ title, language, body, styles = '' }: PrintDocument): string {
  const style = new Html(`<style>${BASE_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export async function shareAsPdf(
  { printing, sharing }: Pick<DeviceServices, 'printing' | 'sharing'>,
  document: PrintDocument,
): Promise<void> {
  const uri = await printing.createPdf(renderDocument(document));
  await sharing.shareFile({ uri, fileName: `${document.title}.pdf`, mime: 'application/pdf' });
}
