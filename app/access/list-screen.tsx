import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GrantList } from '@/features/access';

import { RecordPanes } from '../navigation/record-panes';

export function GrantListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordPanes
      renderList={(selection) => <GrantList {...selection} />}
      placeholder={{ icon: 'vpn-key', title: t('access.selectOne') }}
    />
  );
}
