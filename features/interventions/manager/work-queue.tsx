import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState, NoPermissionState } from '@/components/states';
import type { ListSelection } from '@/components/two-panes';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { RuleError } from '@/lib/errors';
import { showToast } from '@/stores/toast';

import {
  canValidateInBulk,
  listQueue,
  matchQueue,
  QUEUE_NAMES,
  QUEUE_ORDERS,
  QUEUE_STYLES,
  type QueueItem,
  type QueueName,
} from './queries';
import { TriageCard } from './triage-card';
import { ValidationCard } from './validation-card';
import { validateSeveral } from '../mutations';
import { exportInterventions } from '../spreadsheet/format';

interface WorkQueueProps extends ListSelection {
  queue: QueueName;
}

function useQueue(queue: QueueName): PagedQuery<QueueItem> {
  const now = useNow();
  return usePagedQuery(['workQueue', queue, queue === 'overdue' && now], (orm, page) =>
    listQueue(orm, queue, now, page),
  );
}

function QueueExportButton({ queue }: { queue: QueueName }): ReactNode {
  const { t } = useTranslation();
  return (
    <ExportButton
      title={t(`interventions.queues.${queue}.title`)}
      load={(orm, { now }) =>
        exportInterventions(orm, matchQueue(queue, new Date(now)), QUEUE_ORDERS[queue])
      }
    />
  );
}

function EmptyQueue({ queue }: { queue: QueueName }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={QUEUE_STYLES[queue].icon}
      tagIcon="check"
      title={t(`interventions.queues.${queue}.empty`)}
      hint={t(`interventions.queues.${queue}.hint`)}
    />
  );
}

function TriageQueue({ queue, selectedId, onOpen }: WorkQueueProps): ReactNode {
  const { t } = useTranslation();
  const query = useQueue(queue);
  return (
    <Screen
      title={t(`interventions.queues.${queue}.title`)}
      actions={!!query.data?.length && <QueueExportButton queue={queue} />}
      body="fill"
    >
      <PagedList
        query={query}
        renderItem={(item) => (
          // The key closes an open sheet when the list reuses this cell for other work.
          <TriageCard
            key={item.id}
            summary={item}
            isRequest={queue === 'requests'}
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        emptyState={<EmptyQueue queue={queue} />}
      />
    </Screen>
  );
}

function ValidationQueue({ queue, selectedId, onOpen }: WorkQueueProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const query = useQueue(queue);
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  const eligibleIds = (query.data ?? []).filter(canValidateInBulk).map(({ id }) => id);
  const checkedIds = eligibleIds.filter((id) => chosenIds.includes(id));
  const validate = useAction(async () => {
    if (checkedIds.length === 0) throw new RuleError('interventions.chooseWorkFirst');
    const count = await validateSeveral(workspace, checkedIds);
    setChosenIds([]);
    void notificationAsync(NotificationFeedbackType.Success);
    showToast(t('interventions.validatedCount', { count }));
  });

  function chooseIds(ids: string[]): void {
    validate.clearError();
    setChosenIds(ids);
  }

  const isAllChecked = checkedIds.length === eligibleIds.length;
  const footer = eligibleIds.length > 0 && (
    <>
      <ErrorText message={validate.errorMessage} />
      <Row gap="md" wraps>
        <Button
          grow={1}
          icon={isAllChecked ? 'deselect' : 'select-all'}
          label={t(isAllChecked ? 'common.none' : 'interventions.selectAll')}
          onPress={() => chooseIds(isAllChecked ? [] : eligibleIds)}
        />
        <Button
          grow={3}
          variant="primary"
          icon="done-all"
          label={
            checkedIds.length > 0
              ? t('interventions.validateSelection', { workCount: checkedIds.length })
              : t('interventions.validate')
          }
          isBusy={validate.isPending}
          onPress={() => void validate.run()}
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={t(`interventions.queues.${queue}.title`)}
      actions={!!query.data?.length && <QueueExportButton queue={queue} />}
      body="fill"
      footer={footer}
    >
      <PagedList
        query={query}
        gap="lg"
        renderItem={(item) => (
          <ValidationCard
            item={item}
            isChecked={checkedIds.includes(item.id)}
            onCheck={(isChecked) =>
              chooseIds(
                isChecked ? [...checkedIds, item.id] : checkedIds.filter((id) => id !== item.id),
              )
            }
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        emptyState={<EmptyQueue queue={queue} />}
      />
    </Screen>
  );
}

export function WorkQueue(props: WorkQueueProps): ReactNode {
  const { isManager } = useViewer();

  // A deep link can name any queue, and a module grant does not make its holder a manager.
  if (!isManager || !QUEUE_NAMES.includes(props.queue)) {
    return (
      <Screen>
        <NoPermissionState />
      </Screen>
    );
  }
  return props.queue === 'toValidate' ? <ValidationQueue {...props} /> : <TriageQueue {...props} />;
}
