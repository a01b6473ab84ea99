import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ChipGroup,
  DateTimeField,
  NumberField,
  Row,
  SegmentedControl,
  SegmentedField,
} from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTheme } from '@/theme';
import { getToday } from '@/utils/dates';

import { getVitalFormValues, toVitalRequest, vitalSchema } from '../vitalForm';
import { formatUnit, VITAL_TYPES } from '../vitalTypes';
import { FeetAndInchesFields } from './FeetAndInchesFields';
import { UrgentCareNotice } from './UrgentCareNotice';

// A partly typed value, such as the 14 of 142, must not show urgent-care advice.
const ADVICE_DELAY_MS = 1000;
// The widths at which a date and a time fit on one line.
const DATE_FIELD_WIDTH = 172;
const TIME_FIELD_WIDTH = 136;

/**
 * The fields of `vitalSchema`. With `dob`, a dangerous reading shows advice before it is saved.
 * Choosing another type keeps the typed number. With `onAddAnother`, a complete reading is instead
 * left for the caller to save, and the callback receives the values of the next form.
 */
export function VitalFields({ form, dob, onAddAnother }) {
  const { t } = useTranslation('vitals');
  const values = useWatch({ control: form.control });
  const { type, unit, date, time } = values;
  const typedValue = `${values.value}/${values.diastolic}`;
  const isTyping = useDebouncedValue(typedValue, ADVICE_DELAY_MS) !== typedValue;
  const isComplete = vitalSchema.isValidSync(values);
  const typeOptions = Object.keys(VITAL_TYPES).map((value) => ({
    value,
    label: t(`types.${value}`),
  }));
  const unitOptions = VITAL_TYPES[type].units.map((value) => ({
    value,
    label: type === 'height' ? t(`heightUnits.${value}`) : formatUnit(value),
  }));

  function changeType(newType) {
    if (newType === type) return;
    const nextValues = { ...getVitalFormValues({ type: newType }), date, time };
    if (onAddAnother && isComplete) {
      onAddAnother(nextValues);
    } else {
      form.setValue('type', newType);
      changeUnit(nextValues.unit);
    }
  }

  function changeUnit(newUnit) {
    form.setValue('unit', newUnit, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <>
      <ChipGroup
        label={t('fields.type')}
        options={typeOptions}
        value={type}
        onChange={changeType}
      />
      {unitOptions.length > 1 && (
        <SegmentedControl
          label={t('fields.unit')}
          options={unitOptions}
          value={unit}
          onChange={changeUnit}
        />
      )}
      <ValueFields form={form} type={type} unit={unit} />
      {!isTyping && isComplete && (
        <UrgentCareNotice vital={toVitalRequest(vitalSchema.cast(values))} dob={dob} />
      )}
      {type === 'glucose' && (
        <SegmentedField
          form={form}
          name="isFasting"
          label={t('fields.mealState')}
          options={[
            { value: true, label: t('fields.fasting') },
            { value: false, label: t('fields.notFasting') },
          ]}
        />
      )}
      <TakenAtFields form={form} />
    </>
  );
}

function TakenAtFields({ form }) {
  const { t } = useTranslation('vitals');
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap>
      <View style={[styles.field, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}>
        <DateTimeField form={form} name="date" label={t('fields.date')} maximumDate={getToday()} />
      </View>
      <View style={[styles.field, { flexBasis: TIME_FIELD_WIDTH * fontScale }]}>
        <DateTimeField form={form} name="time" mode="time" label={t('fields.time')} />
      </View>
    </Row>
  );
}

function ValueFields({ form, type, unit }) {
  const { t } = useTranslation('vitals');
  // At a large font scale, a half-width field has no room for both the number and its unit.
  const pressureUnit = useTheme().isLargeText ? undefined : unit;
  if (unit === 'in') return <FeetAndInchesFields form={form} />;
  if (type !== 'bp')
    return (
      <NumberField form={form} name="value" label={t('fields.reading')} unit={formatUnit(unit)} />
    );
  return (
    <Row align="flex-start">
      <NumberField
        form={form}
        name="value"
        label={t('fields.systolic')}
        unit={pressureUnit}
        nextField="diastolic"
        dependentField="diastolic"
        fill
      />
      <NumberField
        form={form}
        name="diastolic"
        label={t('fields.diastolic')}
        unit={pressureUnit}
        fill
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
