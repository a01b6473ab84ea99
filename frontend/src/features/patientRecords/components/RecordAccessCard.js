import Store from 'lucide-react-native/icons/store';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, ListItem, Row, Stack, Text } from '@/components';
import { formatTime, formatUserName, joinDetails } from '@/i18n/format';

const TONE_BY_OUTCOME = { viewed: 'info', changed: 'primary', denied: 'danger' };

function describeActor({ role, name, pharmacyName }, t) {
  if (name === null) return { icon: UserX, tone: 'neutral', title: t('common:deletedUser') };
  if (pharmacyName) return { icon: Store, tone: 'accent', title: pharmacyName };
  return {
    leading: <Avatar name={name} />,
    title: formatUserName({ name, role }),
  };
}

/** One group of `groupRecordAccesses`. */
export function RecordAccessCard({ group: { actor, firstAt, lastAt, recordTypes } }) {
  const { t } = useTranslation('patientRecords');
  const start = formatTime(firstAt);
  const end = formatTime(lastAt);
  const time = start === end ? start : t('accessLog.timeRange', { start, end });
  const outcomes = Object.keys(TONE_BY_OUTCOME).filter(
    (outcome) => recordTypes[outcome].length > 0,
  );
  return (
    <Card>
      <ListItem
        subtitle={joinDetails(t(`common:roles.${actor.role}`), time)}
        isFlush
        {...describeActor(actor, t)}
      />
      {outcomes.map((outcome) => (
        <Stack key={outcome} gap="xs">
          <Text variant="captionStrong" color="secondary">
            {t(`accessLog.outcomes.${outcome}`)}
          </Text>
          <Row gap="sm" wrap>
            {recordTypes[outcome].map((recordType) => (
              <Badge
                key={recordType}
                tone={TONE_BY_OUTCOME[outcome]}
                label={t([`accessLog.parts.${recordType}`, 'accessLog.parts.unlisted'])}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
