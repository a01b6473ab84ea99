import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormScreen,
  PhoneField,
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
import { ConsentCard } from '../components/ConsentCard';
import { PharmacyCard } from '../components/PharmacyCard';
import { PharmacyPicker } from '../components/PharmacyPicker';
import { createShareValues, shareSchema } from '../orderForms';
import { ORDER_TYPE_ICONS } from '../orderLabels';
import { ORDER_TYPES } from '../orderRules';

export function SharePrescriptionScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { prescriptionId } = route.params;
  const [pharmacy, setPharmacy] = useState(route.params.pharmacy);
  const mutation = useCreateOrderMutation();
  const form = useValidatedForm({
    schema: shareSchema,
    defaultValues: createShareValues(useCurrentUser(), route.params),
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

  if (!pharmacy) {
    return (
      <Screen title={t('pharmacies.title')} isScrollable={false}>
        <PharmacyPicker onSelect={selectPharmacy} />
        <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={t('share.title')} submitLabel={t('share.confirm')}>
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
    </FormScreen>
  );
}
