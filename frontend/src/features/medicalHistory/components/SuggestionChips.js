import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components';

import { getStoredText } from '../suggestions';

/** Common answers for the text field `name`. */
export function SuggestionChips({ form, name, textKeys }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  return (
    <Row gap="sm" wrap>
      {textKeys.map((key) => (
        <Chip
          key={key}
          label={t(key)}
          isSelected={field.value === getStoredText(key)}
          onPress={() => field.onChange(getStoredText(key))}
        />
      ))}
    </Row>
  );
}
