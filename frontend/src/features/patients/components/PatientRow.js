import { useTranslation } from 'react-i18next';

import { Avatar, ListItem } from '@/components';

import { formatProfileDetails } from '../formatPatient';

/** A profile's name and demographics. It also takes the props of `ListItem`. */
export function PatientRow({ patient, ...itemProps }) {
  useTranslation();
  return (
    <ListItem
      leading={<Avatar name={patient.name} />}
      title={patient.name}
      subtitle={formatProfileDetails(patient)}
      {...itemProps}
    />
  );
}
