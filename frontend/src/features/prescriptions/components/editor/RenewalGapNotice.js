import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { formatDate } from '@/i18n/format';

/** The item that a renewal ended does not restart when the renewal's start moves later. */
export function RenewalGapNotice({ form, index }) {
  const { t } = useTranslation('prescriptions');
  const [renewalDate, startDate] = useWatch({
    control: form.control,
    name: [`items.${index}.renewalDate`, `items.${index}.startDate`],
  });
  if (!renewalDate || startDate <= renewalDate) return null;
  return (
    <Notice tone="warning" message={t('editor.renewalGap', { date: formatDate(renewalDate) })} />
  );
}
