import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/picker-sheet';
import { SelectField } from '@/components/select-field';
import { MODULE_ICONS } from '@/data/modules';
import { useRecord } from '@/hooks/use-local-query';

import { searchQuestionnaires } from '../queries';

interface QuestionnaireFieldProps {
  value: string | null;
  onChange: (id: string | null) => void;
  error?: string;
}

/** Picks a published questionnaire, or none. */
export function QuestionnaireField({ value, onChange, error }: QuestionnaireFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: selected } = useRecord('questionnaires', value);
  const [isOpen, setIsOpen] = useState(false);

  const label = t('collections.questionnaires');
  return (
    <>
      <SelectField
        label={label}
        icon={MODULE_ICONS.questionnaires}
        text={selected?.title}
        placeholder={t('common.none')}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          searchLabel={t('questionnaires.search')}
          icon={MODULE_ICONS.questionnaires}
          emptyTitle={t('questionnaires.nonePublished')}
          queryKey={['publishedQuestionnaires']}
          search={(orm, searchText, page) =>
            searchQuestionnaires(orm, searchText, page, 'published')
          }
          describeItem={({ title, questions }) => ({
            title,
            subtitle: t('questionnaires.questionCount', { count: questions.length }),
          })}
          selectedIds={[value]}
          onPick={({ id }) => {
            onChange(id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
