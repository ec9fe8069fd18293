import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '@/app.json';
import { ListGroup, ValueRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useServices } from '@/contexts/services';
import { useViewer } from '@/contexts/workspace';
import { discoverOrganisation } from '@/lib/api/sign-in';
import { useSyncStatus } from '@/stores/sync-status';

export function VersionSection(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { code } = useViewer().organisation;
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { data, isFetching } = useQuery({
    queryKey: ['discovery', code],
    queryFn: () => discoverOrganisation(services, code),
    enabled: isOnline,
    staleTime: 0,
  });

  const placeholder = t(isFetching ? 'states.loading' : 'settings.versions.unknown');
  return (
    <Section title={t('settings.versions.title')}>
      <ListGroup>
        <ValueRow label={t('settings.versions.app')} value={appConfig.expo.version} isCode />
        <ValueRow
          label={t('settings.versions.server')}
          value={data?.serverVersion ?? placeholder}
          isCode={data !== undefined}
        />
        <ValueRow label={t('session.organisationCode')} value={code} isCode />
      </ListGroup>
    </Section>
  );
}
