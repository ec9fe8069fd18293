import { useTranslation } from 'react-i18next';

import { useViewer } from '@/contexts/workspace';
import { formatNumberInLanguage } from '@/lib/numbers';

/** Shows two decimals, and up to four for a unit price that has them. */
export function formatMoney(amount: number, currency: string, language: string): string {
  return formatNumberInLanguage(amount, language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });
}

/** Returns a function that formats an amount in the organisation's currency. */
export function useMoneyFormat(): (amount: number) => string {
  const { i18n } = useTranslation();
  const { currency } = useViewer().organisation;
  return (amount) => formatMoney(amount, currency, i18n.language);
}
