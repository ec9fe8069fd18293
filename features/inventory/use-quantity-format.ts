import { useFormatter } from '@/hooks/use-formatter';

interface QuantityFormat {
  /** "2.5 m" */
  formatQuantity: (qty: number, unit?: string) => string;
  /** "+2" or "−2" */
  formatChange: (qty: number) => string;
}

export function useQuantityFormat(): QuantityFormat {
  const { formatNumber } = useFormatter();
  return {
    formatQuantity: (qty, unit) => (unit ? `${formatNumber(qty)} ${unit}` : formatNumber(qty)),
    formatChange: (qty) => `${qty < 0 ? '−' : '+'}${formatNumber(Math.abs(qty))}`,
  };
}
