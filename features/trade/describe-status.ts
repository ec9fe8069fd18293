import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import type { TradeCollection, TradeStatus } from '@/lib/database/tables/trade';

import type { TradeSummary } from './queries';
import { isPlaced } from './rules';

interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

export const TRADE_STATUS_STYLES: Record<TradeStatus, StatusStyle> = {
  draft: { tone: 'grey', icon: 'edit' },
  sent: { tone: 'blue', icon: 'send' },
  accepted: { tone: 'green', icon: 'check' },
  rejected: { tone: 'plain', icon: 'close' },
  paid: { tone: 'darkGreen', icon: 'done-all' },
  cancelled: { tone: 'plain', icon: 'block' },
};

/** In French, a status agrees with its noun, and only the word for a quote is masculine. */
export function getStatusName(
  collection: TradeCollection,
  status: TradeStatus,
  t: TFunction,
): string {
  return t(
    `${collection === 'quotes' ? 'commercial.statuses' : 'trade.feminineStatuses'}.${status}`,
  );
}

/** Once its deliveries begin, an order shows their progress in place of its status. */
export function describeStatus(
  summary: TradeSummary,
  t: TFunction,
): StatusStyle & { label: string } {
  const { collection, status, lines, isAwaited } = summary;
  if (isPlaced(summary) && lines.some(({ receivedQty }) => receivedQty > 0)) {
    return isAwaited
      ? { tone: 'orange', icon: 'local-shipping', label: t('trade.partlyReceived') }
      : { tone: 'darkGreen', icon: 'done-all', label: t('trade.received') };
  }
  return { ...TRADE_STATUS_STYLES[status], label: getStatusName(collection, status, t) };
}
