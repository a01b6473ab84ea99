import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Divider,
  FormScreen,
  ListItem,
  QueryScreen,
  Row,
  SwitchRow,
  Text,
  TextField,
} from '@/components';
import { formatAddress } from '@/features/doctors/labels';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { ROUTES } from '@/navigation/routes';
import { showToast } from '@/services/toasts';
import { createTextSchema, yup } from '@/utils/schemas';

import { useOwnPharmacyQuery, useUpdatePharmacyMutation } from '../api/pharmacyQueries';

const schema = yup.object({ offersDelivery: yup.boolean(), openingHours: createTextSchema(100) });

export function PharmacyProfileEditorScreen() {
  const { t } = useTranslation('pharmacies');
  const query = useOwnPharmacyQuery();
  return (
    <QueryScreen query={query} title={t('title')}>
      {(pharmacy) => <PharmacyProfileForm pharmacy={pharmacy} />}
    </QueryScreen>
  );
}

function PharmacyProfileForm({ pharmacy }) {
  const { t } = useTranslation('pharmacies');
  const navigation = useNavigation();
  const updatePharmacy = useUpdatePharmacyMutation();
  const form = useValidatedForm({
    schema,
    // `pharmacy` can be a stored copy that a refetch replaces.
    values: { offersDelivery: pharmacy.offersDelivery, openingHours: pharmacy.openingHours },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    async onSubmit(values) {
      await updatePharmacy.mutateAsync(values);
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  const { field: delivery } = useController({ control: form.control, name: 'offersDelivery' });

  return (
    <FormScreen form={form} title={t('title')}>
      <Card>
        <ListItem
          isFlush
          icon={Store}
          title={pharmacy.pharmacyName}
          subtitle={formatAddress(pharmacy.address, pharmacy.city)}
        />
        <Row>
          <Badge
            tone="primary"
            icon={BadgeCheck}
            label={t('doctors:profile.licence', { licenceNo: pharmacy.licenceNo })}
          />
        </Row>
        <Text variant="small" color="secondary">
          {t('licensedDetails')}
        </Text>
        <Button
          variant="neutral"
          size="small"
          label={t('changeDetails')}
          onPress={() => navigation.navigate(ROUTES.VERIFICATION_FORM)}
        />
      </Card>
      <Card gap="lg">
        <SwitchRow
          isFlush
          icon={Bike}
          tone="info"
          title={t('delivery')}
          subtitle={t('deliveryHint')}
          value={delivery.value}
          onChange={delivery.onChange}
        />
        <Divider />
        <TextField
          form={form}
          name="openingHours"
          icon={Clock}
          label={t('openingHours')}
          hint={t('openingHoursExample')}
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
