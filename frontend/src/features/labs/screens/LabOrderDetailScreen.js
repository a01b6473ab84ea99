import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, QueryScreen, Screen } from '@/components';
import { DeleteRecordSheet } from '@/features/medicalHistory/components/DeleteRecordSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';

import { useDeleteLabOrderMutation, useLabOrderQuery } from '../api/labQueries';
import { LabOrderSummary } from '../components/LabOrderSummary';
import { LabResultSection } from '../components/LabResultSection';
import { PendingResultCard } from '../components/PendingResultCard';

function LabOrderDetail({ labOrder, onRefresh, onDelete }) {
  const { t } = useTranslation('labs');
  const navigation = useNavigation();
  const hasResult = labOrder.status === 'resulted';
  return (
    <Screen
      title={t('detail.title')}
      onRefresh={onRefresh}
      action={
        labOrder.canDelete && (
          <IconButton icon={Trash2} label={t('detail.delete')} onPress={onDelete} />
        )
      }
      footer={
        labOrder.canWriteResult && (
          <Button
            size="large"
            variant={hasResult ? 'tonal' : 'primary'}
            label={t(hasResult ? 'result.edit' : 'result.add')}
            onPress={() =>
              navigation.navigate(ROUTES.LAB_RESULT_EDITOR, {
                patientId: labOrder.patientId,
                labOrderId: labOrder.id,
              })
            }
          />
        )
      }
    >
      <LabOrderSummary labOrder={labOrder} />
      {hasResult ? (
        <LabResultSection labOrder={labOrder} />
      ) : (
        <PendingResultCard labOrder={labOrder} />
      )}
    </Screen>
  );
}

export function LabOrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation('labs');
  const { labOrderId } = route.params;
  const deleteLabOrder = useDeleteLabOrderMutation(labOrderId);
  // A refetch would show "Not found" while the sheet and the screen close.
  const query = useLabOrderQuery(labOrderId, {
    enabled: !deleteLabOrder.isPending && !deleteLabOrder.isSuccess,
  });
  const deleteSheet = useDisclosure();

  return (
    <>
      <QueryScreen query={query} title={t('detail.title')}>
        {(labOrder) => (
          <LabOrderDetail
            labOrder={labOrder}
            onRefresh={query.refetch}
            onDelete={deleteSheet.open}
          />
        )}
      </QueryScreen>
      <DeleteRecordSheet
        textPrefix="labs:detail"
        mutation={deleteLabOrder}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
