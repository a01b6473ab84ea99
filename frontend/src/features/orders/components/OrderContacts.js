import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Avatar, Button, Card, Divider, Icon, IconButton, ListItem, Row, Text } from '@/components';
import { PrescriptionAllergyBadges } from '@/features/prescriptions/components/PrescriptionAllergyBadges';
import { formatAge, formatDoctorName, formatPhone, joinDetails, joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { showToast } from '@/services/toasts';
import { spacing } from '@/theme';

import { isOrderOpen } from '../orderRules';

function CallButton({ phone }) {
  const { t } = useTranslation('orders');
  const label = formatPhone(phone);
  return (
    <Button
      variant="link"
      size="small"
      icon={Phone}
      label={label}
      aria-label={t('contact.call', { phone: label })}
      onPress={() =>
        Linking.openURL(`tel:${phone}`).catch(() => showToast(t('contact.cannotCall'), 'danger'))
      }
    />
  );
}

function ChatButton({ order, label }) {
  const navigation = useNavigation();
  if (!isOrderOpen(order)) return null;
  return (
    <IconButton
      variant="tonal"
      icon={MessageCircle}
      label={label}
      onPress={() => navigation.navigate(ROUTES.THREAD, { orderId: order.id })}
    />
  );
}

/** What the pharmacist may know of the patient. */
export function OrderPatientCard({ order }) {
  const { t } = useTranslation('orders');
  const { patient, prescriber, allergies } = order.prescription;
  return (
    <Card>
      <ListItem
        leading={<Avatar name={patient.name} />}
        title={joinList([patient.name, formatAge(patient)])}
        subtitle={joinDetails(t(`types.${order.type}`), formatDoctorName(prescriber.name))}
        trailing={<ChatButton order={order} label={t('contact.chatWithPatient')} />}
        isFlush
      />
      <PrescriptionAllergyBadges allergies={allergies} />
      {Boolean(order.phone) && (
        <Row style={styles.phoneRow}>
          <CallButton phone={order.phone} />
        </Row>
      )}
      {isOrderOpen(order) && Boolean(order.address) && (
        <Row gap="sm" align="flex-start">
          <Icon icon={MapPin} size={18} color="secondary" />
          <Text variant="small" selectable fill>
            {order.address}
          </Text>
        </Row>
      )}
    </Card>
  );
}

export function OrderPharmacyCard({ order }) {
  const { t } = useTranslation('orders');
  const { pharmacyName, address, openingHours, phone } = order.pharmacy;
  return (
    <Card gap="sm">
      <ListItem icon={Store} title={pharmacyName} subtitle={address} isFlush>
        {Boolean(openingHours) && (
          <Text variant="small" color="secondary">
            {openingHours}
          </Text>
        )}
      </ListItem>
      <Divider />
      <Row justify="space-between" style={styles.contactRow}>
        <CallButton phone={phone} />
        <ChatButton order={order} label={t('contact.chatWithPharmacy')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  phoneRow: { marginVertical: -spacing.sm },
  contactRow: { marginBottom: -spacing.sm },
});
