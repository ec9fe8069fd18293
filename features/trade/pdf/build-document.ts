/** Lays out the PDF of a quote, an invoice or an order. */
import type { TFunction } from 'i18next';

import { INK, LIGHT_PALETTE, TONES } from '@/constants/tokens';
import { type Formatter, joinParts } from '@/lib/format';
import type { PrintDocument } from '@/lib/print/document';
import { type Html, html } from '@/lib/print/html';

import { getStatusName } from '../describe-status';
import type { DetailedLine, TradeDetails } from '../queries';
import { computeTotal, getRecipientType, hasRoundingDifference } from '../rules';

const STYLES = `
  .kind { background: ${TONES.blue.fill}; color: ${TONES.blue.text}; }
  .columns { display: flex; gap: 12pt; }
  .columns > div { flex: 1; min-width: 0; display: flex; flex-direction: column; }
  .columns .card { flex: 1; }
  .text { white-space: pre-wrap; }
  .strong { font-weight: 900; }
  .facts { border-top: 1px solid ${LIGHT_PALETTE.divider}; }
  th { padding: 6pt 10pt; text-align: left; font-size: 9.5pt; font-weight: 700;
    border-bottom: 2px solid ${INK}; }
  .lines td { vertical-align: top; }
  .figure { text-align: right; white-space: nowrap; }
  .total { display: flex; justify-content: space-between; align-items: baseline; break-inside: avoid;
    border-top: 2px solid ${INK}; background: ${LIGHT_PALETTE.tint}; }
  .total h2 { margin: 0; }
  .total p { font-size: 18pt; }`;

interface PdfOptions {
  t: TFunction;
  formatter: Formatter;
  formatMoney: (amount: number) => string;
  language: string;
  organisationName: string;
}

function renderHeading(details: TradeDetails, { t, formatter }: PdfOptions): Html {
  const { collection, number, title, status, date, dueDate, reference, intervention } = details;
  const kindName = t(`collections.${collection}`);
  // The recipient needs no telling that it was sent.
  const statusName = status !== 'sent' && getStatusName(collection, status, t);
  const facts = [
    { label: t('commercial.date'), value: formatter.formatDate(date) },
    { label: t(`trade.${collection}.dueDate`), value: dueDate && formatter.formatDate(dueDate) },
    { label: t('trade.pdf.reference'), value: reference },
    { label: t('collections.interventions'), value: intervention?.number },
  ].filter(({ value }) => value);
  return html`<div class="card">
    <div class="band kind">
      <span>${joinParts(kindName, statusName)}</span>
      <span class="code">${number ?? t('trade.pdf.unnumbered')}</span>
    </div>
    <h1 class="padded">${title || kindName}</h1>
    <table class="facts">
      ${facts.map(
        ({ label, value }) =>
          html`<tr>
            <td class="secondary">${label}</td>
            <td>${value}</td>
          </tr>`,
      )}
    </table>
  </div>`;
}

function renderParties(details: TradeDetails, { t, organisationName }: PdfOptions): Html {
  const { collection, partyType, party } = details;
  const contactLines = [party?.contact, party?.address, party?.email, party?.phone];
  const organisationBlock = html`<p class="strong">${organisationName}</p>`;
  const partyBlock = html`<p class="strong">${party?.name}</p>
    <p class="text">${contactLines.filter(Boolean).join('\n')}</p>`;
  const isOutgoing = partyType === getRecipientType(collection);
  const columns = [
    { title: t('trade.pdf.from'), block: isOutgoing ? organisationBlock : partyBlock },
    { title: t('trade.pdf.to'), block: isOutgoing ? partyBlock : organisationBlock },
  ];
  return html`<div class="columns">
    ${columns.map(
      ({ title, block }) =>
        html`<div>
          <h2>${title}</h2>
          <div class="card padded">${block}</div>
        </div>`,
    )}
  </div>`;
}

function renderLine(line: DetailedLine, { formatter, formatMoney }: PdfOptions): Html {
  return html`<tr>
    <td>${line.description} <span class="secondary code">${line.item?.code}</span></td>
    <td class="figure">${formatter.formatNumber(line.qty)} ${line.item?.unit}</td>
    <td class="figure">${formatMoney(line.unitPrice)}</td>
    <td class="figure">${formatMoney(computeTotal([line]))}</td>
  </tr>`;
}

function renderLines({ lines }: TradeDetails, options: PdfOptions): Html {
  const { t, formatMoney } = options;
  return html`<h2>${t('commercial.lines')}</h2>
    <div class="card">
      <table class="lines">
        <thead>
          <tr>
            <th>${t('trade.lines.description')}</th>
            <th class="figure">${t('trade.lines.qty')}</th>
            <th class="figure">${t('trade.lines.unitPrice')}</th>
            <th class="figure">${t('trade.lines.amount')}</th>
          </tr>
        </thead>
        <tbody>
          ${lines.map((line) => renderLine(line, options))}
        </tbody>
      </table>
      <div class="total padded">
        <h2>${t('trade.total')}</h2>
        <p class="strong">${formatMoney(computeTotal(lines))}</p>
      </div>
    </div>
    ${hasRoundingDifference(lines) && html`<p class="secondary">${t('trade.roundedOnce')}</p>`}`;
}

export function buildTradePdf(details: TradeDetails, options: PdfOptions): PrintDocument {
  const { t, language } = options;
  const { collection, number, date, notes } = details;
  const body = html`${[
    renderHeading(details, options),
    renderParties(details, options),
    renderLines(details, options),
    notes !== '' &&
      html`<h2>${t('commercial.notes')}</h2>
        <div class="card padded"><p class="text">${notes}</p></div>`,
  ]}`;
  const title = `${t(`collections.${collection}`)} ${number ?? date}`;
  return { title, language, body, styles: STYLES };
}
