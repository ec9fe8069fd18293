import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { DocumentList } from '@/features/documents';

import { DocumentViewer } from './viewer-screen';

export function DocumentListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      renderList={(selection) => <DocumentList {...selection} />}
      renderDetail={(id) => <DocumentViewer id={id} />}
      onNavigate={(id) => navigation.navigate('DocumentViewer', { id })}
      placeholder={{ icon: MODULE_ICONS.documents, title: t('documents.selectOne') }}
    />
  );
}
