import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { ChipGroupField, DateTimeField, SegmentedField, TextField } from '@/components';
import { getToday } from '@/utils/dates';

import { BLOOD_GROUPS } from '../demographicsForm';

const SEXES = ['female', 'male', 'other'];
const INITIAL_BIRTH_DATE = '1995-01-01';

export function BirthDateField({ form }) {
  const { t } = useTranslation('patients');
  return (
    <DateTimeField
      form={form}
      name="dob"
      label={t('fields.dob')}
      initialValue={INITIAL_BIRTH_DATE}
      maximumDate={getToday()}
    />
  );
}

export function DemographicsFields({ form }) {
  const { t } = useTranslation('patients');
  const sexOptions = SEXES.map((value) => ({ value, label: t(`common:sexes.${value}`) }));
  const bloodGroupOptions = [
    ...BLOOD_GROUPS.map((value) => ({ value, label: value })),
    { value: null, label: t('fields.bloodGroupUnknown') },
  ];
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('common:fields.name')}
        icon={User}
        // Autofill would offer the name of the phone's owner for every patient.
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <BirthDateField form={form} />
      <SegmentedField form={form} name="sex" label={t('fields.sex')} options={sexOptions} />
      <ChipGroupField
        form={form}
        name="bloodGroup"
        label={t('fields.bloodGroup')}
        options={bloodGroupOptions}
      />
    </>
  );
}
