import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import type { QuestionnaireResponse } from '@/lib/database/tables/questionnaires';
import { joinParts } from '@/lib/format';

import { describeStatus } from '../describe';
import { countFailedAnswers } from '../rules';

/** The line of badges under a row's subtitle. */
export function RowBadges({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wraps gap="xs" style={styles.badges}>
      {children}
    </Row>
  );
}

export function FailedCountBadge({ response }: { response: QuestionnaireResponse }): ReactNode {
  const { t } = useTranslation();
  const count = countFailedAnswers(response);
  if (count === 0) return null;
  return <Badge tone="red" icon="warning" label={t('questionnaires.failedCount', { count })} />;
}

/** "Mei Lin · yesterday 14:05" */
export function useAuthorLine({ userId, submittedAt }: QuestionnaireResponse): string {
  const getUserName = useUserNames();
  const { formatTimestamp } = useFormatter();
  return joinParts(getUserName(userId), submittedAt && formatTimestamp(submittedAt));
}

interface ResponseRowProps {
  response: QuestionnaireResponse;
  title: string;
}

export function ResponseRow({ response, title }: ResponseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const authorLine = useAuthorLine(response);
  return (
    <ListRow
      title={title}
      subtitle={authorLine}
      onPress={() => navigation.navigate('QuestionnaireResponse', { id: response.id })}
    >
      <RowBadges>
        <Badge {...describeStatus(response.status, t)} />
        <FailedCountBadge response={response} />
      </RowBadges>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { marginVertical: SPACING.xs },
});
