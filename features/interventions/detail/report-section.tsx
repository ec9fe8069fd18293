import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { type AutosavedText, useAutosavedText } from '@/hooks/use-autosaved-text';
import type { Intervention } from '@/lib/database/tables/interventions';
import { describeError } from '@/lib/describe-error';

import type { InterventionDetails } from '../queries';
import { saveReport } from '../work-mutations';

export function useReportEditor(intervention: Intervention): AutosavedText {
  const workspace = useWorkspace();
  return useAutosavedText(intervention.report, (baseText, text) =>
    saveReport(workspace, { ...intervention, report: baseText }, text),
  );
}

interface ReportSectionProps {
  details: InterventionDetails;
  editor: AutosavedText;
  fieldRef: TextFieldProps['ref'];
}

export function ReportSection({ details, editor, fieldRef }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();

  const { report } = details.intervention;
  const title = t('interventions.report');
  if (details.rights.canWork || editor.hasUnsavedText) {
    const isSaved = editor.fieldProps.value !== '' && !editor.hasUnsavedText;
    return (
      <Section title={title} note={isSaved ? t('interventions.reportSaved') : undefined}>
        <TextField
          ref={fieldRef}
          variant="paragraph"
          label={title}
          isLabelHidden
          placeholder={t('interventions.reportPlaceholder')}
          error={editor.error ? describeError(editor.error, t) : undefined}
          {...editor.fieldProps}
        />
      </Section>
    );
  }
  if (!report) return null;
  return (
    <Section title={title}>
      <Card>
        <Column padding="md">
          <Text selectable>{report}</Text>
        </Column>
      </Card>
    </Section>
  );
}
