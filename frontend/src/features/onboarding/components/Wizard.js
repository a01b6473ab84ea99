import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, Screen, Stack, Text, UnsavedChangesGuard } from '@/components';
import { getAdapters } from '@/services/adapters';
import { spacing } from '@/theme';

import { STEPS } from '../steps';
import { useWizardNavigation } from '../useWizardNavigation';
import { useDraft, useHasPendingUpload, useWizard } from '../wizardContext';
import { AlreadySavedSheet } from './AlreadySavedSheet';
import { WizardProgress } from './WizardProgress';

// The pinned button rides on the keyboard, and a focused field stays above both.
const KEYBOARD_CLEARANCE = 112;

export function Wizard() {
  const { t } = useTranslation('onboarding');
  const { pager } = getAdapters();
  const { mode } = useWizard();
  const draftId = useDraft((draft) => draft.id);
  // A restored draft opens on its last step, which must show whose it is.
  const patientName = useDraft((draft) => draft.stepIndex > 0 && draft.demographics.name);
  const hasPendingUpload = useHasPendingUpload();
  const {
    stepIndex,
    isLastStep,
    isBusy,
    isAlreadySaved,
    openStep,
    submitStep,
    dismissAlreadySaved,
  } = useWizardNavigation();
  const openPreviousStep = stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined;
  const canSkip = stepIndex > 0 && !isLastStep;

  return (
    <Screen
      title={t(`titles.${mode}`)}
      subtitle={mode !== 'self' && patientName}
      isScrollable={false}
      onBack={openPreviousStep}
      action={
        canSkip && (
          <Button
            variant="link"
            size="small"
            label={t('common:actions.skip')}
            onPress={() => openStep(stepIndex + 1)}
          />
        )
      }
      footer={
        <Button
          size="large"
          label={t(isLastStep ? 'finish' : 'common:actions.continue')}
          isLoading={isBusy}
          onPress={submitStep}
        />
      }
    >
      <WizardProgress step={stepIndex + 1} stepCount={STEPS.length} />
      <pager.Pager key={draftId} pageIndex={stepIndex} onBack={openPreviousStep}>
        {STEPS.map(({ name, Content }, index) => (
          <View
            key={name}
            aria-hidden={index !== stepIndex}
            collapsable={false}
            style={[styles.page, isBusy && styles.busyPage]}
          >
            <KeyboardAwareScrollView
              enabled={index === stepIndex}
              bottomOffset={KEYBOARD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
            >
              <Stack style={styles.content}>
                <Stack gap="none">
                  <Text role="heading" variant="title">
                    {t(`steps.${name}.${mode === 'self' ? 'selfTitle' : 'title'}`)}
                  </Text>
                  <Text variant="small" color="secondary">
                    {t(`steps.${name}.hint`)}
                  </Text>
                </Stack>
                <Content />
              </Stack>
            </KeyboardAwareScrollView>
          </View>
        ))}
      </pager.Pager>
      {isAlreadySaved && (
        <AlreadySavedSheet onResubmit={submitStep} onClosed={dismissAlreadySaved} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasPendingUpload} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // An edit during the request would be deleted with the draft.
  busyPage: { pointerEvents: 'none' },
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
