import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import type { QuestionnaireResponse } from '@/lib/database/tables/questionnaires';
import { joinParts } from '@/lib/format';

/** The latest review. A rejection's note stays beside the corrected answers. */
export function ReviewNote({ response }: { response: QuestionnaireResponse }): ReactNode {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const { formatTimestamp } = useFormatter();

  const { status, reviewerId, reviewedAt, reviewerNote } = response;
  if (!reviewerId || !reviewedAt) return null;
  const reviewer = joinParts(getUserName(reviewerId), formatTimestamp(reviewedAt));
  if (status === 'validated') {
    return <Notice icon="done-all" message={t('questionnaires.validatedBy', { reviewer })} />;
  }
  const isPending = status === 'rejected';
  return (
    <Card>
      <CardBand
        tone={isPending ? 'yellow' : 'plain'}
        icon="comment"
        label={t(isPending ? 'questionnaires.whatToCorrect' : 'questionnaires.correctedAfter')}
      />
      <Column gap="xs" padding="md">
        <Text selectable>{reviewerNote}</Text>
        <Text variant="secondary">{reviewer}</Text>
      </Column>
    </Card>
  );
}
