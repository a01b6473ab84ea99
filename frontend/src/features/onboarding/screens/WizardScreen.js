import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SkeletonForm } from '@/components';
import { useCurrentUser } from '@/services/currentUser';

import { Wizard } from '../components/Wizard';
import { openDraftStore } from '../draftStore';
import { WizardContext } from '../wizardContext';

function getWizardMode(user) {
  if (user.role === 'doctor') return 'doctor';
  return user.patientId ? 'family' : 'self';
}

/** Creates the account holder's profile, a family member, or a doctor's new patient. */
export function WizardScreen() {
  const { t } = useTranslation('onboarding');
  const user = useCurrentUser();
  const mode = getWizardMode(user);
  const [defaultName] = useState(mode === 'self' ? user.name : '');
  const [wizard, setWizard] = useState(null);

  useEffect(() => {
    openDraftStore(mode, defaultName).then((store) =>
      setWizard({ ...store, mode, defaultName, commitHandlers: new Map() }),
    );
  }, [mode, defaultName]);

  if (!wizard) {
    return (
      <Screen title={t(`titles.${mode}`)}>
        <SkeletonForm />
      </Screen>
    );
  }
  return (
    <WizardContext value={wizard}>
      <Wizard />
    </WizardContext>
  );
}
