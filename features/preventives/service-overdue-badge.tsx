import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';

import { useEquipmentPlans } from './queries';

export function ServiceOverdueBadge({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: summaries } = useEquipmentPlans(equipmentId);

  const isOverdue = summaries?.some((summary) => summary.state === 'overdue');
  return isOverdue ? <Badge tone="red" label={t('preventives.serviceOverdue')} /> : null;
}
