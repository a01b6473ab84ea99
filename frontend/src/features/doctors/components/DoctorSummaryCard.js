import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Divider, Row, Stack, Text } from '@/components';
import { formatDoctorName } from '@/i18n/format';

import { Statistic } from './Statistic';
import { formatCity, formatSpecialist } from '../labels';

export function DoctorSummaryCard({ doctor }) {
  const { t } = useTranslation('doctors');
  return (
    <Card>
      <Stack align="center" gap="sm">
        <Avatar name={doctor.name} size={80} />
        <Stack gap="none">
          <Text role="heading" variant="heading" isCentered>
            {formatDoctorName(doctor.name)}
          </Text>
          <Text variant="small" color="secondary" isCentered>
            {formatSpecialist(doctor.specialty)}
          </Text>
        </Stack>
        <Badge
          tone="primary"
          icon={BadgeCheck}
          label={t('profile.licence', { licenceNo: doctor.licenceNo })}
        />
      </Stack>
      <Divider />
      <Row gap="sm" align="stretch" wrap>
        <Statistic
          label={t('profile.experience')}
          value={t('common:format.years', { count: doctor.experienceYears })}
        />
        <Statistic
          label={t('profile.rating')}
          value={doctor.rating?.toFixed(1) ?? t('profile.unrated')}
        />
        <Statistic label={t('fields.city')} value={formatCity(doctor.city)} />
      </Row>
    </Card>
  );
}
