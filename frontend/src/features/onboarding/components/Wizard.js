import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, Screen, Stack, Text } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getAdapters } from '@/services/adapters';
import { spacing } from '@/theme';

import { STEPS } from '../steps';
import { useWizardNavigation } from '../useWizardNavigation';
import { useDraft, useWizard } from '../wizardContext';
import { AlreadySavedSheet } from './AlreadySavedSheet';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { WizardProgress } from './WizardProgress';

// Keeps a focused field above the footer, which is pinned above the keyboard.
const KEYBOARD_CLEARANCE = 112;

export function Wizard() {
  const { t } = useTranslation('onboarding');
  const { pager } = getAdapters();
  const { mode } = useWizard();
  const draftId = useDraft((draft) => draft.id);
  // A restored draft opens on its last step, which must show whose it is.
  const patientName = useDraft((draft) => draft.stepIndex > 0 && draft.demographics.name);
  const {
    stepIndex,
    isLastStep,
    isBusy,
    isAlreadySaved,
    openStep,
    submitStep,
    submitDraft,
    dismissAlreadySaved,
  } = useWizardNavigation();
  // The second tap of a double tap would skip a step unseen, or save the profile.
  const isChangingStep = useDebouncedValue(stepIndex) !== stepIndex;
  const openPreviousStep = stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined;

  function getHeaderAction() {
    if (isLastStep) return null;
    if (stepIndex > 0) {
      return { label: t('common:actions.skip'), onPress: () => openStep(stepIndex + 1) };
    }
    // A family member or a doctor's patient is often added in the middle of a booking or a visit.
    return mode === 'self' ? null : { label: t('saveNow'), onPress: submitDraft };
  }
  const headerAction = getHeaderAction();

  return (
    <Screen
      title={t(`titles.${mode}`)}
      subtitle={mode !== 'self' && patientName}
      offlineMessage={t('offline')}
      isScrollable={false}
      onBack={openPreviousStep}
      action={
        headerAction && <Button variant="link" size="small" isDisabled={isBusy} {...headerAction} />
      }
      footer={
        <Button
          size="large"
          label={t(isLastStep ? 'finish' : 'common:actions.continue')}
          isLoading={isBusy}
          isBusy={isBusy || isChangingStep}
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
                <RestoredDraftNotice stepIndex={index} />
                <Content />
              </Stack>
            </KeyboardAwareScrollView>
          </View>
        ))}
      </pager.Pager>
      {isAlreadySaved && (
        <AlreadySavedSheet onResubmit={submitDraft} onClosed={dismissAlreadySaved} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // An edit during the request would be deleted with the draft.
  busyPage: { pointerEvents: 'none' },
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
