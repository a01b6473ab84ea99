import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListCard, Notice, Row, SectionHeader, Stack, Text } from '@/components';
import { FileRow } from '@/features/files/components/FileRow';
import { useCurrentUser } from '@/services/currentUser';
import { spacing } from '@/theme';

import { countOutOfRangeValues } from '../labStatuses';
import { formatLabRange, formatLabValue } from '../labText';

const BADGE_BY_FLAG = {
  low: { tone: 'danger', icon: ArrowDown },
  normal: { tone: 'success' },
  high: { tone: 'danger', icon: ArrowUp },
};

function LabValueRow({ labValue }) {
  const { t } = useTranslation('labs');
  const { name, range, flag } = labValue;
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Text variant="smallMedium" color="secondary">
        {name}
      </Text>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="bodyStrong">{formatLabValue(labValue)}</Text>
        {flag && <Badge label={t(`flags.${flag}`)} {...BADGE_BY_FLAG[flag]} />}
      </Row>
      {range && (
        <Text variant="caption" color="secondary">
          {formatLabRange(range)}
        </Text>
      )}
    </Stack>
  );
}

/** @param {{ labOrder: import('@/services/apiTypes').LabOrderDetail }} props */
export function LabResultSection({ labOrder }) {
  const { t } = useTranslation('labs');
  const isPatient = useCurrentUser().role === 'patient';
  const { resultValues, files } = labOrder;
  return (
    <>
      {resultValues.length > 0 && (
        <>
          <SectionHeader title={t('fields.values')} />
          <ListCard>
            {resultValues.map((labValue, index) => (
              <LabValueRow key={index} labValue={labValue} />
            ))}
          </ListCard>
        </>
      )}
      {isPatient && countOutOfRangeValues(labOrder) > 0 && (
        <Notice message={t('detail.outOfRangeAdvice')} />
      )}
      {files.length > 0 && (
        <>
          <SectionHeader title={t('fields.report')} />
          <ListCard>
            {files.map((file) => (
              <FileRow key={file.id} file={file} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
