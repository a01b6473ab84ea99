import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DRUG_NAME_LENGTH } from '../drugNames';
import { DrugNameInput } from './DrugNameInput';

/** The return key and a pressed suggestion both move to `nextField`. */
export function DrugNameField({ form, name, nextField }) {
  const { t } = useTranslation('drugs');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function selectName(drugName) {
    onChange(drugName);
    form.setFocus(nextField);
  }

  return (
    <DrugNameInput
      ref={ref}
      label={t('medicine')}
      value={value ?? ''}
      onChangeText={onChange}
      onSelect={selectName}
      onSubmitEditing={() => form.setFocus(nextField)}
      error={fieldState.error}
      maxLength={MAX_DRUG_NAME_LENGTH}
    />
  );
}
