import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

export function NewInterventionButton({ equipmentId }: { equipmentId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="primary"
      icon="add"
      label={t('interventions.new')}
      onPress={() => navigation.navigate('InterventionForm', equipmentId ? { equipmentId } : {})}
    />
  );
}
