import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pill from 'lucide-react-native/icons/pill';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  Divider,
  getVisibleData,
  IconCircle,
  ListItem,
  Notice,
  QueryView,
  Row,
  Screen,
  SkeletonList,
  Stack,
  Text,
} from '@/components';
import { CompactProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { usePrintMutation, useSharePdfMutation } from '@/features/printing/usePrinting';
import { isolateText } from '@/i18n';
import { useActivePatientId } from '@/services/activePatient';
import { getToday } from '@/utils/dates';

import { useRecordSummaryQuery } from '../api/recordSummaryQueries';
import { renderSummaryHtml } from '../summaryHtml';
import { buildSummarySections, formatPatientDetails } from '../summarySections';

const ICON_PROPS_BY_SECTION = {
  allergies: { icon: TriangleAlert, tone: 'danger' },
  medications: { icon: Pill, tone: 'primary' },
  vitals: { icon: HeartPulse, tone: 'info' },
  labOrders: { icon: FlaskConical, tone: 'warning' },
  familyHistory: { icon: Users, tone: 'accent' },
};

export function RecordSummaryScreen() {
  const { t } = useTranslation('settings');
  const query = useRecordSummaryQuery(useActivePatientId());
  const record = getVisibleData(query);
  return (
    <Screen
      title={t('summary.title')}
      action={<CompactProfileSwitcher />}
      onRefresh={query.refetch}
      footer={record && <ExportButtons record={record} />}
    >
      <QueryView query={query} skeleton={<SkeletonList bodyHeight={60} />}>
        {({ patient }) => (
          <>
            <Text color="secondary">{t('summary.introduction')}</Text>
            <Card>
              <ListItem
                isFlush
                leading={<Avatar name={patient.name} />}
                title={patient.name}
                subtitle={formatPatientDetails(patient)}
              />
            </Card>
            {buildSummarySections(record).map((section) => (
              <SectionCard key={section.name} section={section} />
            ))}
            <Notice icon={LockOpen} message={t('summary.privacy')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ExportButtons({ record }) {
  const { t } = useTranslation('settings');
  const printHtml = usePrintMutation();
  const sharePdf = useSharePdfMutation();
  const fileName = `health-summary-${getToday()}.pdf`;
  return (
    <Row gap="sm">
      <Button
        size="large"
        variant="tonal"
        icon={Printer}
        label={t('summary.print')}
        isLoading={printHtml.isPending}
        onPress={() => printHtml.mutate(renderSummaryHtml(record))}
      />
      <Button
        fill
        size="large"
        icon={Share2}
        label={t('summary.share')}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.mutate({ html: renderSummaryHtml(record), fileName })}
      />
    </Row>
  );
}

function SectionCard({ section: { name, title, emptyText, rows } }) {
  return (
    <Card>
      <Row gap="sm">
        <IconCircle size={32} {...ICON_PROPS_BY_SECTION[name]} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      <Divider />
      {rows.length === 0 && (
        <Text variant="small" color="secondary">
          {emptyText}
        </Text>
      )}
      {rows.map((row) => (
        <Stack key={row.id} accessible gap="none">
          <Text variant="smallStrong">{isolateText(row.title)}</Text>
          <Text variant="small" color="secondary">
            {row.lines.map(isolateText).join('\n')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
