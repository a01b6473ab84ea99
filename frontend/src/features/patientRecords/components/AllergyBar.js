import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Badge, Row } from '@/components';
import { AllergyBadges } from '@/features/allergies/components/AllergyBadges';
import { createStyles, spacing } from '@/theme';

const MAX_HEIGHT = 124;

/** Stays under the header while the timeline scrolls. */
export function AllergyBar({ allergies }) {
  const { t } = useTranslation('patientRecords');
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.allergyBar}
      contentContainerStyle={styles.allergyBarContent}
    >
      {allergies ? (
        <AllergyBadges summary={allergies} />
      ) : (
        <Row>
          <Badge icon={Lock} label={t('profile.allergiesHidden')} />
        </Row>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  allergyBar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  allergyBarContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
