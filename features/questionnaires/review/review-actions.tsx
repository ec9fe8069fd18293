import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import type { QuestionnaireResponse } from '@/lib/database/tables/questionnaires';

import { rejectResponse, validateResponses } from '../mutations';

export function ReviewActions({ response }: { response: QuestionnaireResponse }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isRejecting, setIsRejecting] = useState(false);
  const [note, setNote] = useState('');
  const validate = useAction(() => validateResponses(workspace, [response]));
  const reject = useAction(() => rejectResponse(workspace, response, note));

  return (
    <>
      <ErrorText message={validate.errorMessage} />
      <Row gap="md" align="stretch" wraps>
        <Button grow={1} label={t('questionnaires.reject')} onPress={() => setIsRejecting(true)} />
        <Button
          variant="primary"
          grow={2}
          icon="done-all"
          label={t('questionnaires.validate')}
          isBusy={validate.isPending}
          onPress={() => void validate.run()}
        />
      </Row>
      {isRejecting && (
        <Sheet
          title={t('questionnaires.rejectTitle')}
          onClose={() => setIsRejecting(false)}
          footer={
            <Button
              variant="primary"
              icon="undo"
              label={t('questionnaires.sendBack')}
              isBusy={reject.isPending}
              onPress={() => void reject.run()}
            />
          }
        >
          <TextField
            variant="paragraph"
            label={t('questionnaires.whatToCorrect')}
            hint={t('questionnaires.rejectHint')}
            defaultValue={note}
            onChangeText={setNote}
            error={reject.errorMessage}
          />
        </Sheet>
      )}
    </>
  );
}
