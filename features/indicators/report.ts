/** The indicators as a printable document. */
import { INK, TONES } from '@/constants/tokens';
import { formatMoney } from '@/features/commercial';
import type { PrintDocument } from '@/lib/print/document';
import { type Html, html } from '@/lib/print/html';
import type { Viewer } from '@/lib/viewer';

import type { Costs } from './costs/queries';
import { COST_STYLES, renderCosts } from './costs/report';
import {
  describeFigures,
  describeScope,
  type Figure,
  formatBucketDate,
  type TextContext,
} from './figures';
import type { Indicators } from './queries';
import { describeRankings, type Ranking } from './rankings';

const CHART_HEIGHT_PT = 70;

const STYLES = `
  .figures { display: grid; grid-template-columns: repeat(4, 1fr); gap: 9pt; margin-top: 12pt; }
  .figures h2 { margin: 0; font-size: 8pt; }
  .value { font-size: 18pt; font-weight: 900; }
  .chart, .bars { display: flex; align-items: flex-end; justify-content: center; }
  .chart > div { flex: 1; text-align: center; font-size: 8pt; }
  .bars > div { flex: 0 1 35%; }
  .bar { border: 1.5px solid ${INK}; }
  .legend { padding: 1pt 5pt; border-radius: 4px; }
  .opened { background: ${TONES.blue.fill}; color: ${TONES.blue.text}; }
  .closed { background: ${TONES.green.fill}; color: ${TONES.green.text}; }
  .rankings { display: grid; grid-template-columns: 1fr 1fr; gap: 9pt; break-inside: avoid; }
  .rankings td { padding: 3pt 10pt; }`;

function renderFigure({ label, value, note, tone }: Figure, { t }: TextContext): Html {
  return html`<div class="card padded" style="box-shadow: 3px 3px 0 ${TONES[tone].fill}">
    <h2>${label}</h2>
    <p class="value">${value ?? t('indicators.noData')}</p>
    <p class="secondary">${note}</p>
  </div>`;
}

function renderChart({ buckets, scope }: Indicators, { t, formatter }: TextContext): Html {
  const { bucketUnit } = scope.period;
  const maxCount = Math.max(1, ...buckets.flatMap((item) => [item.openedCount, item.closedCount]));
  const renderBar = (className: string, count: number): Html =>
    html`<div>
      ${count}
      <div class="bar ${className}" style="height: ${(count / maxCount) * CHART_HEIGHT_PT}pt"></div>
    </div>`;
  const columns = buckets.map(
    ({ startDate, openedCount, closedCount }) =>
      html`<div>
        <div class="bars">
          ${renderBar('opened', openedCount)}${renderBar('closed', closedCount)}
        </div>
        ${formatBucketDate(startDate, bucketUnit, formatter)}
      </div>`,
  );
  return html`<h2>
      ${t(`indicators.buckets.${bucketUnit}`)}
      <span class="legend opened">${t('indicators.opened')}</span>
      <span class="legend closed">${t('indicators.figures.closed')}</span>
    </h2>
    <div class="card padded chart">${columns}</div>`;
}

function renderRanking({ title, rows }: Ranking, { t }: TextContext): Html {
  const tableRows = rows.map(
    ({ label, failureCount }) =>
      html`<tr>
        <td>${label}</td>
        <td class="code">${failureCount}</td>
      </tr>`,
  );
  const content =
    rows.length > 0
      ? html`<table>
          ${tableRows}
        </table>`
      : html`<p class="padded secondary">${t('indicators.noData')}</p>`;
  return html`<div>
    <h2>${title}</h2>
    <div class="card">${content}</div>
  </div>`;
}

export function buildReport(
  data: Indicators,
  viewer: Viewer,
  context: TextContext,
  language: string,
  costs?: Costs | null,
): PrintDocument {
  const { t, formatter } = context;
  const figures = describeFigures(data, viewer, context);
  const formatAmount = (amount: number): string =>
    formatMoney(amount, viewer.organisation.currency, language);
  const body = html`<p class="secondary">${viewer.organisation.name}</p>
    <h1>${t('modules.indicators')}</h1>
    <p>${describeScope(data, context)}${data.scope.userId && ` (${viewer.user.displayName})`}</p>
    <div class="figures">${figures.map((figure) => renderFigure(figure, context))}</div>
    ${renderChart(data, context)}
    <div class="rankings">
      ${describeRankings(data, t).map((ranking) => renderRanking(ranking, context))}
    </div>
    ${!!costs?.sites.length && renderCosts(costs, t, formatAmount)}
    <h2>${t('indicators.formula')}</h2>
    ${figures.map(({ label, formula }) => html`<p class="secondary"><b>${label}.</b> ${formula}</p>`)}`;
  const title = `${t('modules.indicators')} ${formatter.formatDate(data.scope.today)}`;
  return { title, language, body, styles: STYLES + COST_STYLES };
}
