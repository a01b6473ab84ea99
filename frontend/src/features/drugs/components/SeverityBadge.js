import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

import { SEVERITIES } from '../severities';

export function SeverityBadge({ severity }) {
  const { t } = useTranslation('drugs');
  return <Badge label={t(`severities.${severity}`)} {...SEVERITIES[severity]} />;
}
