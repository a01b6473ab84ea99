import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tablets from 'lucide-react-native/icons/tablets';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Card, Chip, EmptyState, Notice, Row, Screen } from '@/components';
import { useCurrentUser } from '@/services/currentUser';

import { CheckResults } from '../components/CheckResults';
import { CurrentMedicationsButton } from '../components/CurrentMedicationsButton';
import { DrugNameInput } from '../components/DrugNameInput';
import { addDrugNames, capitalizeName } from '../drugNames';

const MIN_NAME_COUNT = 2;
const MAX_NAME_COUNT = 10;

function findCountError(nameCount, isCheckRequested) {
  if (nameCount > MAX_NAME_COUNT) return { message: 'drugs:checker.tooMany' };
  if (isCheckRequested && nameCount < MIN_NAME_COUNT) return { message: 'drugs:checker.tooFew' };
  return undefined;
}

export function InteractionCheckerScreen() {
  const { t } = useTranslation('drugs');
  const isPatient = useCurrentUser().role === 'patient';
  const [names, setNames] = useState([]);
  const [text, setText] = useState('');
  const [isCheckRequested, setIsCheckRequested] = useState(false);
  const error = findCountError(names.length, isCheckRequested);

  function addNames(typedText) {
    setNames(addDrugNames(names, typedText));
    setText('');
  }

  function replaceName(oldName, newName) {
    setNames(
      addDrugNames(
        names.filter((name) => name !== oldName),
        newName,
      ),
    );
  }

  function requestCheck(additionalNames = []) {
    addNames([text, ...additionalNames].join(', '));
    setIsCheckRequested(true);
    Keyboard.dismiss();
  }

  function clearNames() {
    setNames([]);
    setIsCheckRequested(false);
  }

  return (
    <Screen
      title={t('checker.title')}
      action={
        names.length > 0 && (
          <Button
            variant="link"
            size="small"
            label={t('common:actions.clear')}
            onPress={clearNames}
          />
        )
      }
      footer={
        <Button size="large" icon={ShieldAlert} label={t('checker.check')} onPress={requestCheck} />
      }
    >
      <Card>
        <DrugNameInput
          label={t('checker.addLabel')}
          hint={t('checker.addHint')}
          error={error}
          value={text}
          onChangeText={setText}
          onSelect={addNames}
          onSubmitEditing={() => addNames(text)}
          trailing={
            text.trim() !== '' && (
              <Button
                variant="link"
                size="small"
                label={t('common:actions.add')}
                onPress={() => addNames(text)}
              />
            )
          }
        />
        {names.length > 0 && (
          <Row gap="sm" wrap>
            {names.map((name) => (
              <Chip
                key={name}
                label={capitalizeName(name)}
                aria-label={t('checker.remove', { name })}
                icon={X}
                isSelected
                onPress={() => setNames(names.filter((other) => other !== name))}
              />
            ))}
          </Row>
        )}
        {isPatient && <CurrentMedicationsButton onLoad={requestCheck} />}
      </Card>
      {isCheckRequested && !error ? (
        <CheckResults names={names} onReplace={replaceName} />
      ) : (
        <EmptyState
          icon={Tablets}
          title={t('checker.emptyTitle')}
          message={t('checker.emptyMessage')}
          isCompact
        />
      )}
      <Notice title={t('checker.disclaimerTitle')} message={t('checker.disclaimer')} />
    </Screen>
  );
}
