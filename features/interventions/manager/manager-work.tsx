import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { Text } from '@/components/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { useUserNames } from '@/hooks/use-user-names';
import { joinParts } from '@/lib/format';

import { countQueues, listRunningTimers, QUEUE_STYLES, type QueueName } from './queries';
import { WorkedTime } from '../worked-time';

const COLLAPSED_TIMER_COUNT = 3;

function QueueFigure({ queue, workCount }: { queue: QueueName; workCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();

  const { tone, icon } = QUEUE_STYLES[queue];
  const isEmpty = workCount === 0;
  const activeColor = tone === 'red' ? 'error' : 'text';
  const color = isEmpty ? 'secondaryText' : activeColor;
  return (
    <View style={hasLargeText ? styles.fullWidth : styles.halfWidth}>
      <Card
        tone={isEmpty ? 'plain' : tone}
        onPress={() => navigation.navigate('WorkQueue', { queue })}
      >
        <Column gap="none" padding="md">
          <Row justify="space-between">
            <Text variant="figure" color={color}>
              {workCount}
            </Text>
            <Icon name={icon} color={color} />
          </Row>
          <Text variant="label">{t(`interventions.queues.${queue}.title`)}</Text>
        </Column>
      </Card>
    </View>
  );
}

function WorkingNow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: timers } = useLocalQuery(['runningTimers'], listRunningTimers);

  if (!timers) return null;
  const shownTimers = isExpanded ? timers : timers.slice(0, COLLAPSED_TIMER_COUNT);
  const action = {
    label: t('common.showMore', { hiddenCount: timers.length - shownTimers.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title={t('interventions.workingNow')}
      action={shownTimers.length < timers.length ? action : undefined}
    >
      <ListGroup>
        {timers.length === 0 && <HintRow text={t('interventions.nobodyWorking')} />}
        {shownTimers.map(({ userId, summary }) => (
          <ListRow
            key={`${userId}/${summary.id}`}
            leading={<Avatar name={getUserName(userId)} />}
            title={getUserName(userId)}
            aside={<WorkedTime {...summary} />}
            onPress={() => navigation.navigate('InterventionDetail', { id: summary.id })}
          >
            <Text variant="secondary" numberOfLines={2}>
              {joinParts(summary.intervention.title, summary.equipmentName)}
            </Text>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}

export function ManagerWork(): ReactNode {
  const now = useNow();
  const query = useLocalQuery(['queueCounts', now], (orm) => countQueues(orm, now), {
    keepsPreviousData: true,
  });

  return (
    <>
      <QueryView query={query}>
        {(counts) => (
          <Row gap="md" align="stretch" wraps>
            {counts.map((count) => (
              <QueueFigure key={count.queue} {...count} />
            ))}
          </Row>
        )}
      </QueryView>
      <WorkingNow />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
