import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { MenuButton } from '@/components/menu';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { ConflictNotes } from '@/features/sync';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useRecord } from '@/hooks/use-local-query';
import type { Procedure } from '@/lib/database/tables/procedures';
import { isModuleEnabled } from '@/lib/viewer';

import { describeSteps } from './describe-steps';
import { deleteProcedure } from './mutations';
import { canEditProcedures } from './rules';

function ProcedureActions({ procedure }: { procedure: Procedure }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const [isDeleting, setIsDeleting] = useState(false);

  const { id, name } = procedure;
  return (
    <>
      <IconButton
        icon="edit"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ProcedureForm', { id })}
      />
      <MenuButton
        items={[
          {
            label: t('procedures.duplicate'),
            icon: 'content-copy',
            onPress: () => navigation.navigate('ProcedureForm', { id, isCopy: true }),
          },
          {
            label: t('common.delete'),
            icon: 'delete',
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && (
        <ConfirmSheet
          title={t('procedures.deleteTitle')}
          message={t('procedures.deleteMessage', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteProcedure(workspace, procedure).then(closeScreen)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

function ProcedureView({ procedure }: { procedure: Procedure }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();

  const { id, name, steps } = procedure;
  const footer = isModuleEnabled(viewer, 'interventions') && (
    <Button
      variant="primary"
      icon="add"
      label={t('interventions.new')}
      onPress={() => navigation.navigate('InterventionForm', { title: name, procedureId: id })}
    />
  );
  return (
    <Screen
      title={t('collections.procedures')}
      actions={canEditProcedures(viewer) && <ProcedureActions procedure={procedure} />}
      footer={footer}
      isRefreshable
    >
      <Card tone="blue">
        <CardBand tone="blue" icon={MODULE_ICONS.procedures} label={describeSteps(steps, t)} />
        <Column padding="md">
          <Text variant="heading" role="heading">
            {name}
          </Text>
        </Column>
      </Card>
      <ConflictNotes docId={id} />
      <ListGroup>
        {steps.map((step, index) => (
          <ListRow
            key={step.id}
            leading={
              <Text variant="code" color="link">
                {String(index + 1).padStart(2, '0')}
              </Text>
            }
            title={step.text}
            titleVariant="body"
            aside={!step.required && <Badge tone="grey" label={t('procedures.optional')} />}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

export function ProcedureDetail({ id }: { id: string }): ReactNode {
  const query = useRecord('procedures', id);
  return (
    <RecordScreen query={query}>
      {(procedure) => <ProcedureView procedure={procedure} />}
    </RecordScreen>
  );
}
