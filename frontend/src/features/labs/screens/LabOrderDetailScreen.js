import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DetailRow,
  Divider,
  getVisibleData,
  IconButton,
  ListItem,
  Notice,
  QueryView,
  Screen,
  SkeletonList,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { isolateText } from '@/i18n';
import { formatDate, formatDoctorName } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { useLabOrderQuery } from '../api/labQueries';
import { DeleteLabOrderSheet } from '../components/DeleteLabOrderSheet';
import { LabOrderBadges } from '../components/LabOrderBadges';
import { LabResultSection } from '../components/LabResultSection';
import { PendingResultCard } from '../components/PendingResultCard';

function LabOrderSummary({ labOrder }) {
  const { t } = useTranslation('labs');
  const { testName, patientName, doctorName, orderedAt, testedOn, instructions } = labOrder;
  return (
    <Card>
      <ListItem
        icon={FlaskConical}
        tone="warning"
        title={testName}
        subtitle={patientName}
        isFlush
      />
      <LabOrderBadges labOrder={labOrder} />
      <Divider />
      {doctorName !== null && (
        <>
          <DetailRow label={t('detail.orderedBy')} value={formatDoctorName(doctorName)} />
          <DetailRow label={t('detail.orderedOn')} value={formatDate(toPakistanDate(orderedAt))} />
        </>
      )}
      {testedOn !== null && <DetailRow label={t('fields.testedOn')} value={formatDate(testedOn)} />}
      {instructions !== '' && (
        <Notice title={t('fields.instructions')} message={isolateText(instructions)} />
      )}
    </Card>
  );
}

export function LabOrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation('labs');
  const { labOrderId } = route.params;
  const query = useLabOrderQuery(labOrderId);
  const labOrder = getVisibleData(query);
  const hasResult = labOrder?.status === 'resulted';
  const deleteSheet = useDisclosure();

  return (
    <Screen
      title={t('detail.title')}
      onRefresh={query.refetch}
      action={
        labOrder?.canDelete && (
          <IconButton icon={Trash2} label={t('delete.action')} onPress={deleteSheet.open} />
        )
      }
      footer={
        labOrder?.canWriteResult && (
          <Button
            size="large"
            variant={hasResult ? 'tonal' : 'primary'}
            label={t(hasResult ? 'result.edit' : 'result.add')}
            onPress={() =>
              navigation.navigate(ROUTES.LAB_RESULT_EDITOR, {
                patientId: labOrder.patientId,
                labOrderId,
              })
            }
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={120} />}>
        {() => (
          <>
            <LabOrderSummary labOrder={labOrder} />
            {hasResult ? (
              <LabResultSection labOrder={labOrder} />
            ) : (
              <PendingResultCard labOrder={labOrder} />
            )}
          </>
        )}
      </QueryView>
      <DeleteLabOrderSheet
        labOrderId={labOrderId}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
      />
    </Screen>
  );
}
