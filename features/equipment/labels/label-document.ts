import type { TFunction } from 'i18next';
import { toString as encodeQrCode } from 'qrcode';

import { getLabelText } from '@/lib/codes';
import type { PrintDocument } from '@/lib/print/document';
import { Html, html } from '@/lib/print/html';

import type { EquipmentSummary } from '../queries';

export const LABELS_PER_SHEET = 21;
/** Bounds the memory that the system's PDF renderer needs. */
export const MAX_LABEL_COUNT = 25 * LABELS_PER_SHEET;

// The common A4 sheet of 3 by 7 adhesive labels, each 63.5 by 38.1 mm.
const STYLES = `
  body { padding: 0; }
  .sheet { display: grid; grid-template-columns: repeat(3, 63.5mm); grid-auto-rows: 38.1mm;
    column-gap: 2.5mm; padding: 15.1mm 0 0 7.25mm; break-inside: avoid; }
  .sheet + .sheet { break-before: page; }
  .label { display: flex; align-items: center; gap: 1mm; margin: 1.5mm; padding: 0 2mm 0 1mm;
    overflow: hidden; border: 2px solid; border-radius: 6px; }
  .label svg { flex: none; width: 27mm; height: 27mm; }
  .label p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
    overflow: hidden; font-size: 8pt; line-height: 1.25; }
  .label p + p { margin-top: 1mm; }
  .label .name { -webkit-line-clamp: 3; font-size: 9.5pt; font-weight: 900; }
  .label .code { font-size: 9.5pt; }`;

async function renderLabel(equipment: EquipmentSummary): Promise<Html> {
  // The SVG holds only the modules' coordinates, and none of the encoded text.
  const svg = await encodeQrCode(getLabelText(equipment), {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    margin: 3,
  });
  return html`<div class="label">
    ${new Html(svg)}
    <div>
      <p class="code">${equipment.code}</p>
      <p class="name">${equipment.name}</p>
      <p class="secondary">${equipment.locationName}</p>
    </div>
  </div>`;
}

export async function buildLabelDocument(
  summaries: EquipmentSummary[],
  t: TFunction,
  language: string,
): Promise<PrintDocument> {
  const labels = await Promise.all(summaries.map(renderLabel));
  const sheets: Html[] = [];
  for (let start = 0; start < labels.length; start += LABELS_PER_SHEET) {
    sheets.push(html`<div class="sheet">${labels.slice(start, start + LABELS_PER_SHEET)}</div>`);
  }
  const title = t('labels.fileName', { count: labels.length, name: summaries[0]?.name });
  return { title, language, styles: STYLES, body: html`${sheets}` };
}
