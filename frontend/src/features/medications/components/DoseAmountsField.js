import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, Input, Row } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { DAY_PERIODS, parseDoseAmount } from '../doseSchedule';
import { isValidAmount } from '../medicationForm';
import { PeriodTile } from './DosePictograms';

/** The four pictograms with an amount box in each. `onEdit` receives the typed amounts. */
export function DoseAmountsField({ form, name, label, onEdit }) {
  const { t } = useTranslation('medications');
  const { field, fieldState } = useController({ control: form.control, name });
  const invalidPeriods = DAY_PERIODS.filter((period) => !isValidAmount(field.value[period]));
  const errorPeriods = invalidPeriods.length > 0 ? invalidPeriods : DAY_PERIODS;

  function changeAmount(period, text) {
    const amounts = { ...field.value, [period]: text };
    onEdit(amounts);
    field.onChange(amounts);
  }

  return (
    <Field label={label} error={fieldState.error}>
      <Row gap="sm" align="stretch" wrap>
        {DAY_PERIODS.map((period) => (
          <PeriodTile
            key={period}
            period={period}
            hasDose={parseDoseAmount(field.value[period]) > 0}
          >
            <Input
              label={t(`periods.${period}`)}
              value={field.value[period]}
              onChangeText={(text) => changeAmount(period, text)}
              hasError={fieldState.invalid && errorPeriods.includes(period)}
              inputMode="decimal"
              placeholder="–"
              maxLength={6}
              selectTextOnFocus
              style={styles.box}
              inputStyle={styles.input}
            />
          </PeriodTile>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: 0,
  },
  input: { textAlign: 'center' },
});
