import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkButton } from '@/components/button';
import { CheckboxRow } from '@/components/checkbox-row';
import { DateField } from '@/components/date-field';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { Row } from '@/components/layout';
import { ListGroup, ListRow, ValueRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { ConflictNotes } from '@/features/sync';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormatter } from '@/hooks/use-formatter';
import type { MeterReading } from '@/lib/database/tables/meters';
import { joinParts } from '@/lib/format';
import { formatNumberForInput } from '@/lib/numbers';
import { getCurrentInstant } from '@/lib/workspace';
import { showToast } from '@/stores/toast';

import { ImplausibleValueSheet } from './implausible-value-sheet';
import { saveReading } from './mutations';
import type { MeterSummary } from './queries';
import {
  buildReadingSchema,
  ImplausibleValueError,
  ReadingFieldError,
  type ReadingInput,
} from './rules';
import { useFormatValue } from './use-format-value';

interface ReadingFormProps {
  meter: MeterSummary;
  /** The reading to correct. Null adds one. */
  reading: MeterReading | null;
}

function buildInput(reading: MeterReading | null, language: string): ReadingInput {
  const formatInput = (value: number | null = null): string =>
    value === null ? '' : formatNumberForInput(value, language);
  return {
    value: formatInput(reading?.value),
    replaced: reading?.replaced ?? false,
    finalValue: formatInput(reading?.finalValue),
    takenAt: null,
    confirmedValue: null,
  };
}

/** Names the meter, with the reading being corrected or else the latest one. */
function ReadingContext({ meter, reading }: ReadingFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const formatValue = useFormatValue(meter.unit);

  const shownReading = reading ?? meter.latest;
  return (
    <ListGroup>
      <ListRow
        icon={MODULE_ICONS.meters}
        title={meter.name}
        subtitle={joinParts(meter.equipmentName, meter.equipmentCode)}
      />
      {shownReading && (
        <ValueRow
          label={t('meters.readOn', { day: formatDayAndTime(shownReading.takenAt) })}
          value={formatValue(shownReading.value)}
        />
      )}
    </ListGroup>
  );
}

export function ReadingForm({ meter, reading }: ReadingFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { form, submit, ...draft } = useDraftForm({
    draftKey: `meterReadings/${reading?.id ?? `new/${meter.id}`}`,
    schema: buildReadingSchema(i18n.language),
    base: reading,
    defaultValues: buildInput(reading, i18n.language),
    save: (workspace, entry, base) => saveReading(workspace, meter.id, entry, base),
    onSaved: () => {
      showToast(t('meters.readingSaved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const isReplaced = useWatch({ control, name: 'replaced' });
  const { error, errorMessage, clearError } = submit;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && clearError(),
      }),
    [form, clearError],
  );

  function confirmValue(value: number): void {
    form.setValue('confirmedValue', value);
    void submit.run();
  }

  function getErrorProps(field: ReadingFieldError['field']): { error?: string } {
    return error instanceof ReadingFieldError && error.field === field
      ? { error: errorMessage }
      : {};
  }

  const isErrorShownElsewhere =
    error instanceof ReadingFieldError || error instanceof ImplausibleValueError;
  const unitText = (
    <Text variant="strong" color="secondaryText" numberOfLines={1} style={styles.unit}>
      {meter.unit}
    </Text>
  );
  return (
    <FormScreen
      title={t(reading ? 'meters.correctReading' : 'meters.newReading')}
      draft={{
        ...draft,
        submit: { ...submit, errorMessage: isErrorShownElsewhere ? undefined : errorMessage },
      }}
    >
      <ReadingContext meter={meter} reading={reading} />
      {reading && <ConflictNotes docId={reading.id} />}
      <FormTextField
        control={control}
        name="value"
        variant="number"
        label={t('meters.value')}
        hint={isReplaced ? t('meters.newMeterHint') : undefined}
        trailing={unitText}
        autoFocus
        {...getErrorProps('value')}
      />
      <FormField
        control={control}
        name="replaced"
        render={({ value, onChange }) => (
          <ListGroup>
            <CheckboxRow
              title={t('meters.replaced')}
              subtitle={t('meters.replacedHint')}
              isChecked={value}
              onChange={onChange}
            />
          </ListGroup>
        )}
      />
      {isReplaced && (
        <FormTextField
          control={control}
          name="finalValue"
          variant="number"
          label={t('meters.finalValue')}
          hint={t('meters.finalValueHint')}
          trailing={unitText}
          {...getErrorProps('finalValue')}
        />
      )}
      {!reading && (
        <FormField
          control={control}
          name="takenAt"
          render={({ value, onChange }) =>
            value ? (
              <DateField
                label={t('meters.takenAt')}
                hasTime
                value={value}
                onChange={onChange}
                onClear={() => onChange(null)}
                {...getErrorProps('takenAt')}
              />
            ) : (
              <Row>
                <LinkButton
                  icon="schedule"
                  label={t('meters.takenEarlier')}
                  onPress={() => onChange(getCurrentInstant(workspace))}
                />
              </Row>
            )
          }
        />
      )}
      {error instanceof ImplausibleValueError && (
        <ImplausibleValueSheet
          error={error}
          unit={meter.unit}
          onConfirm={() => confirmValue(error.value)}
          onClose={clearError}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '40%', paddingRight: SPACING.md },
});
