import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCircle, Row, Text, Touchable } from '@/components';
import { spacing } from '@/theme';

/** @param {{ shortcuts: { name: string, icon: object, tone: string }[], onPress: Function }} props */
export function ShortcutRow({ shortcuts, onPress }) {
  const { t } = useTranslation('dashboards');
  return (
    <Row gap="none" align="flex-start" style={styles.row}>
      {shortcuts.map((shortcut) => (
        <Touchable key={shortcut.name} onPress={() => onPress(shortcut)} style={styles.shortcut}>
          <IconCircle icon={shortcut.icon} tone={shortcut.tone} size={56} />
          <Text variant="captionMedium" isCentered maxFontSizeMultiplier={1.1} style={styles.label}>
            {t(`shortcuts.${shortcut.name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // "Prescriptions" needs a full quarter of a 320-point screen.
  row: { marginHorizontal: -spacing.md, paddingTop: spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  label: { maxWidth: 86 },
});
