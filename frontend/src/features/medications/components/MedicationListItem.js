import Pill from 'lucide-react-native/icons/pill';
import { StyleSheet } from 'react-native';

import { ListItem, Row } from '@/components';
import { spacing } from '@/theme';

import { formatMedicationName } from '../medicationText';
import { useDrugNameLayout } from '../useDrugNameLayout';

/** A `ListItem` named after `medication`. `detail` is beside the name, or below a long one. */
export function MedicationListItem({ medication, icon = Pill, detail, children, ...props }) {
  const { isStacked, needsFullWidth, maxFontScale } = useDrugNameLayout(medication.drug);
  const isDetailBelow = isStacked && Boolean(detail);
  return (
    <ListItem
      icon={!needsFullWidth && icon}
      title={formatMedicationName(medication)}
      titleProps={{ maxFontSizeMultiplier: maxFontScale }}
      trailing={!isDetailBelow && detail}
      {...props}
    >
      {children}
      {isDetailBelow && <Row style={styles.detail}>{detail}</Row>}
    </ListItem>
  );
}

const styles = StyleSheet.create({ detail: { marginTop: spacing.xs } });
