import { useFormatter } from '@/hooks/use-formatter';

interface QuantityFormat {
  /** "2.5 m" */
  formatQuantity: (qty: number, unit?: string) => string;
  /** "+2" or "−2.5 m" */
  formatChange: (qty: number, unit?: string) => string;
}

export function useQuantityFormat(): QuantityFormat {
  const { formatNumber } = useFormatter();

  function formatQuantity(qty: number, unit?: string): string {
    return unit ? `${formatNumber(qty)} ${unit}` : formatNumber(qty);
  }

  return {
    formatQuantity,
    formatChange: (qty, unit) => `${qty < 0 ? '−' : '+'}${formatQuantity(Math.abs(qty), unit)}`,
  };
}
