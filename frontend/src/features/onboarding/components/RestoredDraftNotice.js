import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';

import { createDraft } from '../draft';
import { useDraft, useWizard } from '../wizardContext';

/** A restored draft can be another person's, so the step that it opens on offers to discard it. */
export function RestoredDraftNotice({ stepIndex }) {
  const { t } = useTranslation('onboarding');
  const { draft, defaultName } = useWizard();
  const isRestored = useDraft((state) => state.restoredStepIndex === stepIndex);
  const sheet = useDisclosure();
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (!isRestored) return null;
  return (
    <>
      <Notice
        message={t('draft.restored')}
        action={{ label: t('draft.startOver'), onPress: sheet.open }}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen && !isConfirmed}
        title={t('draft.startOverTitle')}
        message={t('draft.startOverMessage')}
        confirmLabel={t('draft.startOver')}
        onConfirm={() => setIsConfirmed(true)}
        onClose={sheet.close}
        onClosed={() => isConfirmed && draft.setState(createDraft(defaultName))}
      />
    </>
  );
}
