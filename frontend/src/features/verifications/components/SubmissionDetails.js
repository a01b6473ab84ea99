import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components';
import { formatAddress, formatSpecialty } from '@/features/doctors/labels';
import { formatDateTime } from '@/i18n/format';

export function SubmissionDetails({ submission }) {
  const { t } = useTranslation('verifications');
  const { licenceNo, specialty, pharmacyName, address, city, submittedAt } = submission;
  return (
    <>
      <DetailRow label={t('fields.licenceNo')} value={licenceNo} />
      {specialty ? (
        <DetailRow label={t('fields.specialty')} value={formatSpecialty(specialty)} />
      ) : (
        <>
          <DetailRow label={t('fields.pharmacyName')} value={pharmacyName} />
          <DetailRow label={t('fields.address')} value={formatAddress(address, city)} />
        </>
      )}
      <DetailRow label={t('fields.submittedAt')} value={formatDateTime(submittedAt)} />
    </>
  );
}
