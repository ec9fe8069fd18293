import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { MAX_LINE_LENGTH } from '@/constants/limits';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Question } from '@/lib/database/tables/questionnaires';
import { joinParts } from '@/lib/format';

import { describeAcceptable } from '../describe';
import { listFollowUps, type ResponseDetails } from '../queries';

interface CorrectiveWorkButtonProps extends ResponseDetails {
  question: Question;
  answerText: string;
}

/** Creates a follow-up for a failed answer or, if one names `question` already, opens that. */
export function CorrectiveWorkButton({
  response,
  intervention,
  question,
  answerText,
}: CorrectiveWorkButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { data: followUps } = useLocalQuery(['answerFollowUps', intervention.id], (orm) =>
    listFollowUps(orm, intervention.id),
  );

  const findingPrefix = `${question.label} — `;

  function openForm(): void {
    const finding = findingPrefix + answerText;
    const source = joinParts(response.title, intervention.number ?? intervention.title);
    navigation.navigate('InterventionForm', {
      type: 'corrective',
      equipmentId: intervention.equipmentId,
      followUpOfId: intervention.id,
      title: finding.slice(0, MAX_LINE_LENGTH),
      description: [finding, describeAcceptable(question, t, formatter), source].join('\n'),
    });
  }

  if (!followUps) return null;
  const work = followUps.find(({ title, description }) =>
    [title, description].some((text) => text.startsWith(findingPrefix)),
  );
  return work ? (
    <Button
      icon="open-in-new"
      label={t('questionnaires.openCorrective')}
      onPress={() => navigation.navigate('InterventionDetail', { id: work.id })}
    />
  ) : (
    <Button icon="build" label={t('questionnaires.createCorrective')} onPress={openForm} />
  );
}
