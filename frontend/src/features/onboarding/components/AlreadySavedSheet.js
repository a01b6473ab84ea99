import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components';

import { useWizard } from '../wizardContext';

/** For a draft that was edited after a successful request whose reply was lost. It opens on mount. */
export function AlreadySavedSheet({ onResubmit, onClosed }) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { draft, deleteDraft } = useWizard();
  const [choice, setChoice] = useState(null);

  async function applyChoice() {
    onClosed();
    if (choice === 'finish') {
      await deleteDraft();
      navigation.goBack();
    }
    if (choice === 'resubmit') {
      draft.setState({ idempotencyKey: randomUUID() });
      onResubmit();
    }
  }

  return (
    <Sheet
      isOpen={choice === null}
      title={t('alreadySaved.title')}
      onClose={() => setChoice('cancel')}
      onClosed={applyChoice}
      footer={
        <>
          <Button label={t('alreadySaved.finish')} onPress={() => setChoice('finish')} />
          <Button
            variant="neutral"
            label={t('alreadySaved.resubmit')}
            onPress={() => setChoice('resubmit')}
          />
        </>
      }
    >
      <Text color="secondary">{t('alreadySaved.message')}</Text>
    </Sheet>
  );
}
