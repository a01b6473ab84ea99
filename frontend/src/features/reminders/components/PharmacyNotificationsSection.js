import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, SectionHeader, Text } from '@/components';
import { describeKind } from '@/features/notifications/notificationKinds';

const NOTIFICATION_KINDS = ['order_received', 'order_prescription_changed', 'message_received'];

/** The notifications that a pharmacist cannot switch off. */
export function PharmacyNotificationsSection() {
  const { t } = useTranslation('reminders');
  return (
    <>
      <SectionHeader title={t('pharmacy.title')} />
      <ListCard>
        {NOTIFICATION_KINDS.map((kind) => (
          <ListItem
            key={kind}
            icon={describeKind(kind).icon}
            tone={describeKind(kind).tone}
            title={t(`pharmacy.${kind}.title`)}
            subtitle={t(`pharmacy.${kind}.message`)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary" isCentered>
        {t('pharmacy.note')}
      </Text>
    </>
  );
}
