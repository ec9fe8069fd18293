import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form';
import { ErrorText } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import type { User } from '@/lib/database/tables/organisations';
import { formatNumberForInput } from '@/lib/numbers';

import { saveWeeklyHours } from '../mutations';
import { buildHoursSchema } from './schemas';

export function HoursSheet({ person, onClose }: { person: User; onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const workspace = useWorkspace();
  const [base] = useState(person);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildHoursSchema(i18n.language)),
    defaultValues: { weeklyHours: formatNumberForInput(base.weeklyHours, i18n.language) },
  });
  const save = useAction(() =>
    handleSubmit(({ weeklyHours }) =>
      saveWeeklyHours(workspace, base, weeklyHours).then(onClose),
    )(),
  );

  const footer = (
    <>
      <ErrorText message={save.errorMessage} />
      <Button
        variant="primary"
        icon="check"
        label={t('common.save')}
        onPress={() => void save.run()}
      />
    </>
  );
  return (
    <Sheet title={person.displayName} onClose={onClose} footer={footer}>
      <FormTextField
        control={control}
        name="weeklyHours"
        variant="number"
        label={t('planning.weeklyHours')}
        hint={t('planning.weeklyHoursHint')}
      />
    </Sheet>
  );
}
