import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import type { IconName } from '@/data/icons';
import { STATUS_STYLES } from '@/data/statuses';
import { FieldValueList } from '@/features/sync';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useUserNames } from '@/hooks/use-user-names';
import type { Intervention } from '@/lib/database/tables/interventions';

import { type ActivityEvent, listActivityEvents } from './activity-events';

const COLLAPSED_EVENT_COUNT = 5;

const EVENT_ICONS: Record<Exclude<ActivityEvent['kind'], 'status'>, IconName> = {
  created: 'add-circle',
  reopened: 'replay',
  report: 'edit-note',
  steps: 'checklist',
  photo: 'photo-camera',
  edited: 'edit',
  failure: 'report-problem',
  signed: 'draw',
  unsigned: 'edit-off',
  assignees: 'person',
  pauseReason: 'pause-circle',
  conflict: 'call-split',
};

function EventRow({
  event,
  interventionId,
}: {
  event: ActivityEvent;
  interventionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const getUserName = useUserNames();

  function describeEvent(): string {
    switch (event.kind) {
      case 'status':
        return t(`interventions.statusEvents.${event.status}`);
      case 'pauseReason':
        return t('interventions.pausedBecause', { reason: event.reason });
      case 'assignees':
        return event.assigneeIds.length === 0
          ? t('interventions.events.unassigned')
          : t('interventions.events.assignees', {
              names: event.assigneeIds.map(getUserName).join(', '),
            });
      default:
        return t(`interventions.events.${event.kind}`);
    }
  }

  return (
    <ListRow
      icon={event.kind === 'status' ? STATUS_STYLES[event.status].icon : EVENT_ICONS[event.kind]}
      color="text"
      title={describeEvent()}
      titleVariant={event.kind === 'conflict' ? 'strong' : 'body'}
      subtitle={getUserName(event.userId)}
      aside={<Text variant="secondary">{formatTimestamp(event.at)}</Text>}
    >
      {event.kind === 'conflict' && (
        <FieldValueList
          collection="interventions"
          docId={interventionId}
          values={event.lostValues}
        />
      )}
    </ListRow>
  );
}

export function ActivitySection({ intervention }: { intervention: Intervention }): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: events } = useLocalQuery(['activity', intervention.id], (orm) =>
    listActivityEvents(orm, intervention, user.id),
  );

  if (!events) return null;
  // A manager must see every lost version before validating.
  const shownEvents = events.filter(
    (event, index) => isExpanded || index < COLLAPSED_EVENT_COUNT || event.kind === 'conflict',
  );
  const action = { label: t('common.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={t('interventions.activity')}
      action={shownEvents.length < events.length ? action : undefined}
    >
      <ListGroup>
        {shownEvents.map((event, index) => (
          <EventRow key={index} event={event} interventionId={intervention.id} />
        ))}
      </ListGroup>
    </Section>
  );
}
