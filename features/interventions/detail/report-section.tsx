import { type ComponentRef, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { useAutosavedText } from '@/hooks/use-autosaved-text';
import { describeError } from '@/lib/describe-error';

import type { InterventionDetails } from '../queries';
import { saveReport } from '../work-mutations';

export interface ReportHandle {
  /** Saves the pending text now. It throws if that fails. */
  flush: () => Promise<void>;
  focus: () => void;
}

interface ReportSectionProps {
  details: InterventionDetails;
  ref: Ref<ReportHandle>;
}

export function ReportSection({ details, ref }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { intervention } = details;
  const { report } = intervention;
  const editor = useAutosavedText(report, (baseText, text) =>
    saveReport(workspace, { ...intervention, report: baseText }, text),
  );
  const fieldRef = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => ({ flush: editor.flush, focus: () => fieldRef.current?.focus() }));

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
