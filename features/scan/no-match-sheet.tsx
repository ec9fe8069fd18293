import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';

import { listAttachableCollections, type Reading } from './reading';
import { ReadingCard } from './reading-card';

interface NoMatchSheetProps {
  reading: Reading;
  onClose: () => void;
}

export function NoMatchSheet({ reading, onClose }: NoMatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();

  const footer = (
    <>
      <Button
        variant="primary"
        icon="search"
        label={t('scan.searchManually')}
        onPress={() => {
          onClose();
          navigation.navigate('Search');
        }}
      />
      {listAttachableCollections(viewer, reading).length > 0 && (
        <Button
          icon="link"
          label={t(`scan.${reading.kind}.attach`)}
          onPress={() => {
            onClose();
            navigation.navigate('AttachCode', reading);
          }}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('scan.noMatch')} onClose={onClose} footer={footer}>
      <ReadingCard reading={reading} />
      <Text color="secondaryText">{t(`scan.${reading.kind}.unknown`)}</Text>
    </Sheet>
  );
}
