import { useFormatter } from '@/hooks/use-formatter';

/** Returns a function that formats a meter's value with `unit`, such as "1,200 h". */
export function useFormatValue(unit: string): (value: number) => string {
  const { formatNumber } = useFormatter();
  return (value) => `${formatNumber(value)} ${unit}`.trim();
}
