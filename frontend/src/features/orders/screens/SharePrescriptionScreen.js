import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Icon,
  ListItem,
  PhoneField,
  Row,
  Screen,
  SegmentedField,
  Text,
  TextField,
  UnsavedChangesGuard,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { useCreateOrderMutation } from '../api/orderQueries';
import { PharmacyCard, PharmacyPicker } from '../components/PharmacyPicker';
import { shareSchema } from '../orderForms';
import { ORDER_TYPE_ICONS } from '../orderLabels';
import { ORDER_TYPES } from '../orderRules';

function ConsentCard({ orderType }) {
  const { t } = useTranslation('orders');
  return (
    <Card>
      <ListItem
        icon={ShieldCheck}
        tone="info"
        title={t('consent.title')}
        subtitle={t('consent.message')}
        isFlush
      />
      {['prescription', 'patient', orderType].map((key) => (
        <Row key={key} gap="sm" align="flex-start">
          <Icon icon={Check} size={18} color="primary" />
          <Text variant="small" fill>
            {t(`consent.items.${key}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function SharePrescriptionScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { prescriptionId } = route.params;
  const [pharmacy, setPharmacy] = useState(route.params.pharmacy);
  const mutation = useCreateOrderMutation();
  const form = useValidatedForm({
    schema: shareSchema,
    defaultValues: {
      type: 'pickup',
      phone: useCurrentUser().phone.replace(/^\+92/, '0'),
      address: '',
    },
    async onSubmit(values) {
      const order = await mutation.mutateAsync({
        ...values,
        prescriptionId,
        pharmacyId: pharmacy.id,
        hasConsented: true,
      });
      showToast(t('share.done', { name: pharmacy.pharmacyName }));
      navigation.replace(ROUTES.ORDER_DETAIL, { orderId: order.id });
    },
  });
  const orderType = useWatch({ control: form.control, name: 'type' });

  function selectPharmacy(selected) {
    if (!selected.offersDelivery) form.setValue('type', 'pickup');
    setPharmacy(selected);
  }

  const guard = <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />;
  if (!pharmacy) {
    return (
      <Screen title={t('pharmacies.title')} isScrollable={false}>
        <PharmacyPicker onSelect={selectPharmacy} />
        {guard}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('share.title')}
      footer={
        <Button
          size="large"
          icon={Send}
          label={t('share.confirm')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <PharmacyCard
        pharmacy={pharmacy}
        trailing={
          <Button
            variant="link"
            size="small"
            label={t('common:actions.change')}
            onPress={() => setPharmacy(null)}
          />
        }
      />
      <Card>
        {pharmacy.offersDelivery && (
          <SegmentedField
            form={form}
            name="type"
            label={t('share.type')}
            options={ORDER_TYPES.map((value) => ({
              value,
              label: t(`types.${value}`),
              icon: ORDER_TYPE_ICONS[value],
            }))}
          />
        )}
        <PhoneField form={form} nextField={orderType === 'delivery' ? 'address' : undefined} />
        {orderType === 'delivery' && (
          <TextField
            form={form}
            name="address"
            label={t('share.address')}
            autoComplete="street-address"
            multiline
          />
        )}
        <Text variant="caption" color="secondary">
          {t('quote.pending')}
        </Text>
      </Card>
      <ConsentCard orderType={orderType} />
      {guard}
    </Screen>
  );
}
