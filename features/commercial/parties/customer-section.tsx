import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { FieldButton } from '@/components/text-field';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { COMMERCIAL_ICONS } from '@/data/commercial';
import { useAction } from '@/hooks/use-action';
import { useRecord } from '@/hooks/use-local-query';
import type { Intervention } from '@/lib/database/tables/interventions';
import { joinParts } from '@/lib/format';

import { setWorkCustomer } from './mutations';
import { PartyPicker } from './party-picker';
import { canCreateCommercial, canViewCommercial } from '../rights';

/** The customer whom an intervention is for. */
export function CustomerSection({ intervention }: { intervention: Intervention }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const { data: customer } = useRecord('customers', intervention.customerId);
  const [isPicking, setIsPicking] = useState(false);
  const save = useAction((id: string | null) => setWorkCustomer(workspace, intervention, id));

  const canEdit =
    intervention.status !== 'validated' && canCreateCommercial(viewer, 'customers', 'customer');
  if (!canViewCommercial(viewer, 'customers') || !(customer || canEdit)) return null;
  const label = t('collections.customers');
  const openPicker = (): void => setIsPicking(true);
  return (
    <Section
      title={label}
      action={customer && canEdit ? { label: t('common.change'), onPress: openPicker } : undefined}
    >
      {customer ? (
        <ListGroup>
          <Row gap="none">
            <Column isFlexible>
              <ListRow
                icon={COMMERCIAL_ICONS.customers}
                title={customer.name}
                subtitle={joinParts(customer.contact, customer.phone)}
                trailing={canEdit ? null : undefined}
                onPress={() => navigation.navigate('CustomerDetail', { id: customer.id })}
              />
            </Column>
            {canEdit && (
              <FieldButton
                icon="link-off"
                label={t('common.clearField', { label })}
                onPress={() => void save.run(null)}
              />
            )}
          </Row>
        </ListGroup>
      ) : (
        <Button
          variant="dashed"
          icon={COMMERCIAL_ICONS.customers}
          label={t('commercial.chooseCustomer')}
          onPress={openPicker}
        />
      )}
      <ErrorText message={save.errorMessage} />
      {isPicking && (
        <PartyPicker
          partyType="customer"
          selectedId={intervention.customerId}
          onPick={(id) => {
            setIsPicking(false);
            void save.run(id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
