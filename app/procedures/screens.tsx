import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/record-screen';
import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { ProcedureDetail, ProcedureForm, ProcedureList } from '@/features/procedures';
import { useRecord } from '@/hooks/use-local-query';

import type { ProcedureRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function ProcedureListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      opensFirstRow
      renderList={(selection) => <ProcedureList {...selection} />}
      renderDetail={(id) => <ProcedureDetail id={id} />}
      onNavigate={(id) => navigation.navigate('ProcedureDetail', { id })}
      placeholder={{ icon: MODULE_ICONS.procedures, title: t('procedures.selectOne') }}
    />
  );
}

export function ProcedureDetailScreen({
  route,
}: ScreenProps<ProcedureRoutes['ProcedureDetail']>): ReactNode {
  return <ProcedureDetail id={route.params.id} />;
}

export function ProcedureFormScreen({
  route: { params = {} },
}: ScreenProps<ProcedureRoutes['ProcedureForm']>): ReactNode {
  const query = useRecord('procedures', params.id);

  if (!params.id) return <ProcedureForm procedure={null} />;
  return (
    <RecordScreen query={query}>
      {(procedure) => <ProcedureForm procedure={procedure} isCopy={params.isCopy} />}
    </RecordScreen>
  );
}
