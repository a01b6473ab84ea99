import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button, getVisibleData, QueryView, Row, Screen, SkeletonList } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { usePrescriptionQuery } from '../api/prescriptionQueries';
import { DeletePrescriptionSheet } from '../components/DeletePrescriptionSheet';
import { DiscontinueButton } from '../components/DiscontinueButton';
import { PharmacyAction } from '../components/PharmacyAction';
import { PrescriptionView } from '../components/PrescriptionView';
import { PrintActions } from '../components/PrintActions';
import { VersionPicker } from '../components/VersionPicker';
import { isInEffect } from '../prescriptionStatus';

function IssuerActions({ onDelete, onEdit }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" wrap>
      <Button size="large" variant="danger" label={t('actions.delete')} onPress={onDelete} />
      <Button size="large" icon={Pencil} label={t('actions.edit')} onPress={onEdit} fill />
    </Row>
  );
}

export function PrescriptionDetailScreen({ navigation, route }) {
  const { t } = useTranslation('prescriptions');
  const { prescriptionId, version } = route.params;
  const user = useCurrentUser();
  const deletionSheet = useDisclosure();
  const query = usePrescriptionQuery(prescriptionId, version);
  const prescription = getVisibleData(query);
  const hasActions = prescription !== undefined && isInEffect(prescription);
  const canEdit = hasActions && prescription.doctorId === user.id;

  function openEditor() {
    navigation.navigate(ROUTES.PRESCRIPTION_EDITOR, {
      patientId: prescription.patientId,
      prescriptionId,
    });
  }

  function renderFooter() {
    if (canEdit) return <IssuerActions onDelete={deletionSheet.open} onEdit={openEditor} />;
    return hasActions && user.role === 'patient' && <PharmacyAction prescription={prescription} />;
  }

  return (
    <Screen
      title={t('detail.title')}
      action={hasActions && <PrintActions prescription={prescription} />}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <VersionPicker
        prescriptionId={prescriptionId}
        version={version}
        onChange={(value) => navigation.setParams({ version: value })}
      />
      <QueryView query={query} skeleton={<SkeletonList count={3} bodyHeight={96} />}>
        {() => (
          <PrescriptionView
            prescription={prescription}
            renderItemAction={(item) =>
              canEdit && <DiscontinueButton prescriptionId={prescriptionId} item={item} />
            }
          />
        )}
      </QueryView>
      <DeletePrescriptionSheet
        prescriptionId={prescriptionId}
        items={prescription?.items}
        isOpen={deletionSheet.isOpen}
        onClose={deletionSheet.close}
      />
    </Screen>
  );
}
