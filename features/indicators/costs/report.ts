import type { TFunction } from 'i18next';

import { joinParts } from '@/lib/format';
import { type Html, html } from '@/lib/print/html';

import { type Amounts, COST_KINDS, type CostRow, type Costs } from './queries';

const COLUMNS = [...COST_KINDS, 'total'] as const;

export const COST_STYLES = '.costs td + td { text-align: right; white-space: nowrap; }';

export function renderCosts(
  costs: Costs,
  t: TFunction,
  formatMoney: (amount: number) => string,
): Html {
  const renderRow = (label: string, amounts: Amounts): Html =>
    html`<tr>
      <td>${label}</td>
      ${COLUMNS.map((column) => html`<td class="code">${formatMoney(amounts[column])}</td>`)}
    </tr>`;
  const renderCostRow = (row: CostRow): Html =>
    renderRow(joinParts(row.name || t('indicators.costs.noSite'), row.code), row);
  const renderTable = (title: string, rows: Html[]): Html =>
    html`<h2>${title}</h2>
      <div class="card">
        <table class="costs">
          <tr class="secondary">
            <td></td>
            ${COLUMNS.map((column) => html`<td>${t(`indicators.costs.${column}`)}</td>`)}
          </tr>
          ${rows}
        </table>
      </div>`;

  const siteRows = [
    ...costs.sites.map(renderCostRow),
    renderRow(t('indicators.costs.total'), costs),
  ];
  return html`${renderTable(t('indicators.costs.perSite'), siteRows)}
    ${renderTable(t('indicators.costs.perEquipment'), costs.rows.map(renderCostRow))}
    <p class="secondary">
      ${t('indicators.costs.formula')} ${costs.isIncomplete && t('indicators.costs.incomplete')}
    </p>`;
}
