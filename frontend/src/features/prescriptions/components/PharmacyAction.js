import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { canBeFilled, hasCurrentItem } from '../prescriptionStatus';

/** The patient's next step: follow the open order, place one, or get a new prescription. */
export function PharmacyAction({ prescription }) {
  const { t } = useTranslation('prescriptions');
  const { navigate } = useNavigation();
  const { id, doctorId, openOrderId } = prescription;
  if (openOrderId) {
    return (
      <Button
        size="large"
        icon={Store}
        label={t('detail.trackOrder')}
        onPress={() => navigate(ROUTES.ORDER_DETAIL, { orderId: openOrderId })}
      />
    );
  }
  if (canBeFilled(prescription)) {
    return (
      <Button
        size="large"
        icon={Send}
        label={t('detail.share')}
        onPress={() => navigate(ROUTES.SHARE_PRESCRIPTION, { prescriptionId: id })}
      />
    );
  }
  return (
    <>
      <Text variant="small" color="secondary" isCentered>
        {t(hasCurrentItem(prescription) ? 'detail.noFillsLeft' : 'detail.allStopped')}
      </Text>
      <Button
        variant="tonal"
        label={t('detail.bookFollowUp')}
        onPress={() => navigate(ROUTES.DOCTOR_PROFILE, { doctorId })}
      />
    </>
  );
}
