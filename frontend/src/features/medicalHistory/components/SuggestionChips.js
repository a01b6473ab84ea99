import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components';

/**
 * Common answers for the text field `name`. A chip shows the user's language and enters English,
 * which is what prescribers and the allergy check read.
 */
export function SuggestionChips({ form, name, textKeys }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  return (
    <Row gap="sm" wrap>
      {textKeys.map((key) => {
        const englishText = t(key, { lng: 'en' });
        return (
          <Chip
            key={key}
            label={t(key)}
            isSelected={field.value === englishText}
            onPress={() => field.onChange(englishText)}
          />
        );
      })}
    </Row>
  );
}
