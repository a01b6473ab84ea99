import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { Card, SelectField, TextField } from '@/components';
import { listCityOptions, listSpecialtyOptions } from '@/features/doctors/labels';

export function LicenceFields({ form, role }) {
  const { t } = useTranslation('verifications');
  const bindField = (name) => ({ form, name, label: t(`fields.${name}`) });
  const isDoctor = role === 'doctor';
  return (
    <Card gap="lg">
      <TextField
        {...bindField('name')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        nextField="licenceNo"
      />
      <TextField
        {...bindField('licenceNo')}
        icon={IdCard}
        hint={t(`form.licenceHint.${role}`)}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField={isDoctor ? undefined : 'pharmacyName'}
      />
      {isDoctor ? (
        <SelectField
          {...bindField('specialty')}
          icon={Stethoscope}
          options={listSpecialtyOptions()}
        />
      ) : (
        <>
          <TextField
            {...bindField('pharmacyName')}
            icon={Store}
            autoCapitalize="words"
            autoCorrect={false}
            nextField="address"
          />
          <TextField {...bindField('address')} autoComplete="street-address" multiline />
          <SelectField {...bindField('city')} icon={MapPin} options={listCityOptions()} />
        </>
      )}
    </Card>
  );
}
