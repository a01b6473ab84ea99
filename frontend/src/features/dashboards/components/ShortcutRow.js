import { useTranslation } from 'react-i18next';

import { IconCircle, Row, Text, Touchable } from '@/components';
import { createStyles, spacing, useTheme } from '@/theme';

/** @param {{ shortcuts: { name: string, icon: object, tone: string }[], onPress: Function }} props */
export function ShortcutRow({ shortcuts, onPress }) {
  const { t } = useTranslation('dashboards');
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="none" align="flex-start" wrap style={styles.row}>
      {shortcuts.map((shortcut) => (
        <Touchable key={shortcut.name} onPress={() => onPress(shortcut)} style={styles.shortcut}>
          <IconCircle icon={shortcut.icon} tone={shortcut.tone} size={56} />
          <Text
            variant="captionMedium"
            isCentered
            maxFontSizeMultiplier={isLargeText ? 2 : 1.1}
            style={styles.label}
          >
            {t(`shortcuts.${shortcut.name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

// Large text has two columns in place of four.
const useStyles = createStyles(({ isLargeText }) => ({
  // "Prescriptions" needs a full quarter of a 320-point screen.
  row: { marginHorizontal: -spacing.md },
  shortcut: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 0,
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.sm,
  },
  label: { maxWidth: isLargeText ? '100%' : 86 },
}));
