import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, LiveText, ProgressSteps, Row, Stack, Text } from '@/components';
import { spacing } from '@/theme';

import { useWizard } from '../wizardContext';

const INDICATOR_BY_SAVE_STATUS = {
  saved: { icon: Check, color: 'secondary' },
  failed: { icon: CircleAlert, color: 'danger' },
};

export function WizardProgress({ step, stepCount }) {
  const { t } = useTranslation('onboarding');
  const saveStatus = useStore(useWizard().saveStatus);
  const indicator = INDICATOR_BY_SAVE_STATUS[saveStatus];
  const label = t('progress', { step, stepCount });
  return (
    <Stack style={styles.progress}>
      <ProgressSteps label={label} stepCount={stepCount} completedCount={step} />
      <Row gap="xs">
        <LiveText variant="caption" color="secondary" fill>
          {label}
        </LiveText>
        {indicator && (
          <>
            <Icon size={14} {...indicator} />
            <Text variant="caption" color={indicator.color}>
              {t(`draft.${saveStatus}`)}
            </Text>
          </>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { padding: spacing.lg, paddingBottom: spacing.sm } });
