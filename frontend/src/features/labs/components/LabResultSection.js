import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListCard, ListItem, Notice, SectionHeader, Stack, Text } from '@/components';
import { FileRow } from '@/features/files/components/FileRow';
import { useCurrentUser } from '@/services/currentUser';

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
    <ListItem
      accessible
      title={name}
      subtitle={range && formatLabRange(range)}
      trailing={
        <Stack gap="xs" align="flex-end" style={styles.value}>
          <Text variant="bodyStrong">{formatLabValue(labValue)}</Text>
          {flag && <Badge label={t(`flags.${flag}`)} {...BADGE_BY_FLAG[flag]} />}
        </Stack>
      }
    />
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

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
