import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { IconTile } from '@/components/icon-tile';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';
import { Text } from '@/components/text';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useMoneyFormat } from '@/features/commercial';
import { ConflictNotes } from '@/features/sync';
import { usePagedQuery, useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { saveHourlyRate } from './mutations';
import { PriceSheet } from './price-sheet';
import { listUserRates } from './queries';
import { derivePriceId, PRICE_FIELDS, type Prices } from './rules';

interface RateCardProps {
  /** Null for the organisation's default rate. */
  userId: string | null;
  name: string;
  prices: Prices;
}

function RateCard({ userId, name, prices }: RateCardProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const formatMoney = useMoneyFormat();
  const [base, setBase] = useState<Prices | null>(null);

  const summary = joinParts(
    ...PRICE_FIELDS.map(
      (field) =>
        prices[field] !== null && t(`prices.rate.${field}`, { price: formatMoney(prices[field]) }),
    ),
  );
  return (
    <Column gap="sm">
      <ListCard
        leading={userId ? <Avatar name={name} /> : <IconTile icon="groups" tone="blue" />}
        title={name}
        subtitle={summary || t(userId ? 'prices.rate.usesDefault' : 'prices.notSet')}
        isSelected={userId === null}
        onPress={() => setBase(prices)}
      />
      <ConflictNotes docId={derivePriceId(userId ?? workspace.account.organisationId)} />
      {base && (
        <PriceSheet
          kind="rate"
          ownerName={name}
          prices={base}
          onSave={(values) => saveHourlyRate(workspace, { userId, label: name }, values, base)}
          onClose={() => setBase(null)}
        />
      )}
    </Column>
  );
}

function RateList(): ReactNode {
  const { t } = useTranslation();
  const { organisation } = useViewer();
  const { data: defaultRate } = useRecord('hourlyRates', derivePriceId(organisation.id));
  const query = usePagedQuery(['userRates'], listUserRates);

  const { cost = null, salePrice = null } = defaultRate ?? {};
  const header = (
    <Column gap="md">
      <Text variant="secondary">{t('prices.rate.hint')}</Text>
      <RateCard userId={null} name={t('prices.rate.default')} prices={{ cost, salePrice }} />
    </Column>
  );
  return (
    <PagedList
      query={query}
      gap="sm"
      header={header}
      renderItem={({ id, name, ...prices }) => <RateCard userId={id} name={name} prices={prices} />}
      emptyState={null}
    />
  );
}

export function HourlyRateList(): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useViewer();
  return (
    <Screen title={t('prices.rates')} body={isManager ? 'fill' : 'scroll'}>
      {isManager ? <RateList /> : <NoPermissionState />}
    </Screen>
  );
}
