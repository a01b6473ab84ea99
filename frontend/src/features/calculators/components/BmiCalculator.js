import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Card, NumberField, Screen, SegmentedField } from '@/components';
import { FeetAndInchesFields } from '@/features/vitals/components/FeetAndInchesFields';
import { formatVital, VITAL_TYPES } from '@/features/vitals/vitalTypes';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { bmiSchema, getMeasurementValues, parseMeasurements } from '../bmiForm';
import { BmiResultCard } from './BmiResultCard';

/** After the first calculation the result follows the fields, so it is never stale. */
export function BmiCalculator({ childId, latestVitals = [] }) {
  const { t } = useTranslation('calculators');
  const scrollRef = useRef(null);
  const form = useValidatedForm({
    schema: bmiSchema,
    // `childId` can arrive after the user has started typing.
    values: { isAdult: !childId, ...getMeasurementValues() },
    resetOptions: { keepDirtyValues: true, keepIsSubmitted: true },
    onSubmit() {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0 });
    },
  });
  const values = useWatch({ control: form.control });
  const height = latestVitals.find(({ type }) => type === 'height');
  const weight = latestVitals.find(({ type }) => type === 'weight');

  function applyLatestVitals() {
    for (const [name, value] of Object.entries(getMeasurementValues(height, weight))) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.submit();
  }

  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      footer={<Button size="large" label={t('calculate')} onPress={form.submit} />}
    >
      <BmiResultCard
        measurements={form.formState.isSubmitted ? parseMeasurements(values) : null}
        isAdult={values.isAdult}
        childId={childId}
      />
      <Card>
        <SegmentedField
          form={form}
          name="isAdult"
          label={t('age')}
          options={[
            { value: true, label: t('adult') },
            { value: false, label: t('child') },
          ]}
        />
        <SegmentedField
          form={form}
          name="unit"
          label={t('heightUnit')}
          options={VITAL_TYPES.height.units.map((value) => ({
            value,
            label: t(`vitals:heightUnits.${value}`),
          }))}
        />
        {values.unit === 'in' ? (
          <FeetAndInchesFields form={form} nextField="weightKg" />
        ) : (
          <NumberField
            form={form}
            name="heightCm"
            label={t('vitals:types.height')}
            unit="cm"
            nextField="weightKg"
          />
        )}
        <NumberField
          form={form}
          name="weightKg"
          label={t('vitals:types.weight')}
          unit="kg"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
        {height && weight && (
          <Button
            variant="tonal"
            size="small"
            icon={HeartPulse}
            label={t('useLatest', { height: formatVital(height), weight: formatVital(weight) })}
            onPress={applyLatestVitals}
          />
        )}
      </Card>
    </Screen>
  );
}
