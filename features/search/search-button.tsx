import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { useViewer } from '@/contexts/workspace';

import { listSearchableCollections } from './sources';

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (listSearchableCollections(useViewer()).length === 0) return null;
  return (
    <IconButton
      icon="search"
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
