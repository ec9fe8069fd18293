/** Lays out the PDF report of an intervention. */
import type { TFunction } from 'i18next';

import { INK, LIGHT_PALETTE, TONES } from '@/constants/tokens';
import { STATUS_STYLES } from '@/data/statuses';
import { type DateValue, type Formatter, joinParts } from '@/lib/format';
import type { PrintDocument } from '@/lib/print/document';
import { type Html, html } from '@/lib/print/html';

import type { ReportContent } from './load-content';
import { describeFailure } from '../failure/describe-failure';
import { formatSpan } from '../format-schedule';
import { getEntryEnd, sumWorkedMs } from '../rules';

const MAX_FILE_TITLE_LENGTH = 50;

const STYLES = `
  header { display: flex; justify-content: space-between; gap: 12pt; margin-bottom: 8pt; }
  .text { white-space: pre-wrap; }
  .whole { break-inside: avoid; }
  .strong { font-weight: 900; }
  .heading { border-bottom: 1px solid ${LIGHT_PALETTE.divider}; }
  .box { display: inline-block; width: 11pt; height: 11pt; margin-right: 7pt; vertical-align: middle;
    border: 1.5px solid ${INK}; border-radius: 2px; font-size: 8pt; line-height: 9pt; text-align: center; }
  .ticked { background: ${TONES.green.fill}; }
  .photo { display: inline-block; width: 32%; height: 48mm; margin: 0 1.3% 4pt 0; object-fit: contain; }
  .signature { display: block; height: 30mm; }`;

interface ReportOptions {
  t: TFunction;
  formatter: Formatter;
  language: string;
  organisationName: string;
  now: Date;
}

type Context = ReportContent & ReportOptions;
type Cell = Html | string;

/** A document is read on other days, so it never says "today". */
function withAbsoluteDates(formatter: Formatter): Formatter {
  const formatFully = (value: DateValue): string =>
    `${formatter.formatDate(value)} ${formatter.formatTime(value)}`;
  return { ...formatter, formatDayAndTime: formatFully, formatTimestamp: formatFully };
}

function renderTable(rows: Cell[][]): Html {
  const renderRow = (cells: Cell[]): Html =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    ${rows.map(renderRow)}
  </table>`;
}

function renderTableSection(title: string, rows: Cell[][]): Html | false {
  return (
    rows.length > 0 &&
    html`<h2>${title}</h2>
      <div class="card">${renderTable(rows)}</div>`
  );
}

function renderNote(text: string): Html {
  return html`<span class="secondary">${text}</span>`;
}

function renderParagraph(text: string): Html {
  return html`<span class="text">${text}</span>`;
}

function listFacts(context: Context): Cell[][] {
  const { t, formatter, intervention, equipmentName, equipmentCode, locationName, userNames } =
    context;
  const { assigneeIds, completedAt } = intervention;
  return [
    { label: t('collections.equipment'), value: joinParts(equipmentName, equipmentCode) },
    { label: t('collections.locations'), value: locationName },
    {
      label: t('interventions.assignees'),
      value: assigneeIds.map((id) => userNames[id]).join(', '),
    },
    {
      label: t('interventions.statusEvents.done'),
      value: completedAt && formatter.formatDayAndTime(completedAt),
    },
    ...describeFailure(intervention, t, formatter),
  ].flatMap(({ label, value }) => (value ? [[renderNote(label), value]] : []));
}

function renderHeading(context: Context): Html {
  const { t, intervention } = context;
  const { status, number, title, type, priority, description } = intervention;
  const { tone } = STATUS_STYLES[status];
  const { fill, text } = TONES[tone === 'plain' ? 'grey' : tone];
  return html`<div class="card">
    <div class="band" style="background: ${fill}; color: ${text}">
      <span>${t(`statuses.${status}`)}</span>
      <span class="code">${number ?? t('interventions.unnumbered')}</span>
    </div>
    <div class="padded heading">
      <h1>${title}</h1>
      <p>${renderNote(joinParts(t(`interventions.types.${type}`), t(`priorities.${priority}`)))}</p>
      <p>${renderParagraph(description)}</p>
    </div>
    ${renderTable(listFacts(context))}
  </div>`;
}

function listSteps({ t, formatter, intervention, userNames }: Context): Cell[][] {
  return intervention.steps.map((step) => {
    const isDone = intervention.stepsDone.includes(step.id);
    const tick = intervention.stepTicks.find(({ stepId }) => stepId === step.id);
    const box = isDone ? html`<span class="box ticked">✓</span>` : html`<span class="box"></span>`;
    const note = isDone
      ? joinParts(tick && userNames[tick.userId], tick && formatter.formatDayAndTime(tick.at))
      : t('interventions.pdf.notDone');
    return [html`${box}${renderParagraph(step.text)}`, renderNote(note)];
  });
}

function listTime({ t, formatter, now, intervention, timeEntries, userNames }: Context): Cell[][] {
  const formatTotal = (entries: typeof timeEntries): string =>
    formatter.formatDuration(sumWorkedMs(entries, intervention, now));
  const rows = timeEntries.map((entry) => [
    userNames[entry.userId] ?? '',
    renderNote(
      formatSpan(entry.start, getEntryEnd(entry, intervention) ?? now.toISOString(), formatter),
    ),
    formatTotal([entry]),
  ]);
  const totalRow = [t('interventions.pdf.total'), '', formatTotal(timeEntries)].map(
    (text) => html`<span class="strong">${text}</span>`,
  );
  return rows.length > 1 ? [...rows, totalRow] : rows;
}

function listParts({ formatter, parts }: Context): Cell[][] {
  return parts.map(({ name, code, quantity, unit }) => [
    name,
    renderNote(code),
    `${formatter.formatNumber(quantity)} ${unit}`,
  ]);
}

function renderPhotos({ t, photoUris }: Context): Html | false {
  const missingCount = photoUris.filter((uri) => uri === null).length;
  return (
    photoUris.length > 0 &&
    html`<h2>${t('interventions.pdf.photos')}</h2>
      ${photoUris.map((uri) => uri && html`<img class="card photo" src="${uri}" alt="" />`)}
      <p>
        ${missingCount > 0 && renderNote(t('interventions.pdf.missingPhotos', { count: missingCount }))}
      </p>`
  );
}

function renderSignature({ t, formatter, intervention, signatureUri }: Context): Html | false {
  const { signerName, signedAt, signatureFileId } = intervention;
  const title = t('interventions.signature.title');
  const drawing = signatureUri
    ? html`<img class="signature" src="${signatureUri}" alt="${title}" />`
    : renderNote(
        t(signatureFileId ? 'interventions.signature.notHere' : 'interventions.pdf.signedByName'),
      );
  return (
    signerName !== '' &&
    html`<div class="whole">
      <h2>${title}</h2>
      <div class="card padded">
        ${drawing}
        <p>${joinParts(signerName, signedAt && formatter.formatDayAndTime(signedAt))}</p>
      </div>
    </div>`
  );
}

export function buildReportDocument(content: ReportContent, options: ReportOptions): PrintDocument {
  const context = { ...content, ...options, formatter: withAbsoluteDates(options.formatter) };
  const { t, formatter, intervention, language, organisationName, now } = context;
  const { number, title, report } = intervention;
  const body = html`<header>
      <span class="strong">${organisationName}</span>
      ${renderNote(joinParts(t('interventions.pdf.title'), formatter.formatDayAndTime(now)))}
    </header>
    ${[
      renderHeading(context),
      renderTableSection(t('collections.procedures'), listSteps(context)),
      report !== '' &&
        html`<h2>${t('interventions.report')}</h2>
          <div class="card padded">${renderParagraph(report)}</div>`,
      renderTableSection(t('collections.timeEntries'), listTime(context)),
      renderTableSection(t('interventions.pdf.parts'), listParts(context)),
      renderPhotos(context),
      renderSignature(context),
    ]}`;
  // A title can exceed the 255 bytes that a file name allows.
  const shortTitle = [...title].slice(0, MAX_FILE_TITLE_LENGTH).join('');
  return { title: [number, shortTitle].filter(Boolean).join(' '), language, body, styles: STYLES };
}
