import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DRUG_NAME_LENGTH } from '../drugNames';
import { DrugNameInput } from './DrugNameInput';

/** The return key and a pressed suggestion both move to `nextField`. `onEdit` follows a change. */
export function DrugNameField({ form, name, nextField, onEdit }) {
  const { t } = useTranslation('drugs');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function changeName(drugName) {
    onChange(drugName);
    onEdit();
  }

  function selectName(drugName) {
    changeName(drugName);
    form.setFocus(nextField);
  }

  return (
    <DrugNameInput
      ref={ref}
      label={t('medicine')}
      value={value ?? ''}
      onChangeText={changeName}
      onSelect={selectName}
      onSubmitEditing={() => form.setFocus(nextField)}
      error={fieldState.error}
      maxLength={MAX_DRUG_NAME_LENGTH}
    />
  );
}
