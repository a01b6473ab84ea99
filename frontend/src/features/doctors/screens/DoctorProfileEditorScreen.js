import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipGroupField,
  FormScreen,
  NumberField,
  QueryScreen,
  SectionHeader,
  SegmentedField,
  SelectField,
  SkeletonForm,
  TextField,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useOwnDoctorProfileQuery, useUpdateDoctorProfileMutation } from '../api/doctorQueries';
import { doctorProfileSchema, getDoctorProfileFormValues } from '../doctorProfileForm';
import { listCityOptions, listModeOptions } from '../labels';

const GENDERS = ['female', 'male', 'other'];
const LANGUAGES = [
  'urdu',
  'english',
  'punjabi',
  'sindhi',
  'pashto',
  'saraiki',
  'balochi',
  'hindko',
];

export function DoctorProfileEditorScreen() {
  const { t } = useTranslation('doctors');
  const query = useOwnDoctorProfileQuery();
  return (
    <QueryScreen query={query} title={t('editor.title')} skeleton={<SkeletonForm />}>
      {(profile) => <DoctorProfileForm profile={profile} />}
    </QueryScreen>
  );
}

function DoctorProfileForm({ profile }) {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const updateProfile = useUpdateDoctorProfileMutation();
  const form = useValidatedForm({
    schema: doctorProfileSchema,
    defaultValues: getDoctorProfileFormValues(profile),
    async onSubmit(values) {
      await updateProfile.mutateAsync(values);
      showToast(t('editor.saved'));
      navigation.goBack();
    },
  });
  const modes = useWatch({ control: form.control, name: 'modes' });
  const bindField = (name) => ({ form, name, label: t(`fields.${name}`) });

  return (
    <FormScreen form={form} title={t('editor.title')}>
      <Card gap="lg">
        <ChipGroupField {...bindField('modes')} options={listModeOptions()} />
        <NumberField {...bindField('fee')} inputMode="numeric" hint={t('editor.feeHint')} />
        {modes.includes('home') && (
          <NumberField {...bindField('homeVisitFee')} inputMode="numeric" />
        )}
        <SelectField {...bindField('city')} icon={MapPin} options={listCityOptions()} />
        {modes.includes('clinic') && (
          <TextField {...bindField('clinicAddress')} autoComplete="street-address" multiline />
        )}
      </Card>
      <SectionHeader title={t('editor.aboutYou')} />
      <Card gap="lg">
        <SegmentedField
          {...bindField('gender')}
          options={GENDERS.map((value) => ({ value, label: t(`common:sexes.${value}`) }))}
        />
        <ChipGroupField
          {...bindField('languages')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        />
        <NumberField {...bindField('experienceYears')} inputMode="numeric" nextField="biography" />
        <TextField
          {...bindField('biography')}
          hint={t('editor.biographyHint')}
          placeholder={t('common:fields.optional')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
