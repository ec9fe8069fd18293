import type { TFunction } from 'i18next';

import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import type { Formatter } from '@/lib/format';
import type { PrintDocument } from '@/lib/print/document';
import { html } from '@/lib/print/html';

import type { ContractDetails } from './queries';

const STYLES = 'h1 { margin-bottom: 12pt; } .terms { white-space: pre-wrap; }';

interface PrintContext {
  t: TFunction;
  formatter: Formatter;
  language: string;
  organisationName: string;
}

export function buildContractDocument(
  contract: ContractDetails,
  { t, formatter, language, organisationName }: PrintContext,
): PrintDocument {
  const title = contract.title || contract.partyName;
  const facts = [
    [t(`collections.${PARTY_COLLECTIONS[contract.partyType]}`), contract.partyName],
    [t('commercial.reference'), contract.reference],
    [t('contracts.start'), formatter.formatDate(contract.start)],
    [t('contracts.end'), formatter.formatDate(contract.end)],
  ].filter(([, value]) => value);
  const factRows = facts.map(
    ([label, value]) =>
      html`<tr>
        <td class="secondary">${label}</td>
        <td>${value}</td>
      </tr>`,
  );
  const equipmentRows = contract.equipment.map(
    ({ name, code }) =>
      html`<tr>
        <td>${name}</td>
        <td class="code">${code}</td>
      </tr>`,
  );
  const equipment = html`<h2>${t('contracts.equipment')}</h2>
    <div class="card">
      <table>
        ${equipmentRows}
      </table>
    </div>`;
  const terms = html`<h2>${t('contracts.terms')}</h2>
    <p class="card padded terms">${contract.notes}</p>`;
  const body = html`<p class="secondary">${organisationName} · ${t('collections.contracts')}</p>
    <h1>${title}</h1>
    <div class="card">
      <table>
        ${factRows}
      </table>
    </div>
    ${equipmentRows.length > 0 && equipment} ${!!contract.notes && terms}`;
  return {
    title: `${t('collections.contracts')} ${contract.start}`,
    language,
    body,
    styles: STYLES,
  };
}
