import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Input, Text, Touchable } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

import { capitalizeName, describeIngredients } from '../drugNames';
import { useDrugSuggestions } from '../useDrugSuggestions';

const MAX_INLINE_DESCRIPTION_LENGTH = 14;
const BLUR_DELAY_MS = 300;

function Suggestion({ name, ingredients, onSelect }) {
  const description = describeIngredients(name, ingredients);
  return (
    <Touchable onPress={() => onSelect(capitalizeName(name))} style={useStyles().suggestion}>
      <Text variant="smallStrong">{capitalizeName(name)}</Text>
      {description !== '' && (
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      )}
    </Touchable>
  );
}

/** Free text with suggestions by brand or ingredient. A suggestion applies only when pressed. */
export function DrugNameInput({
  label,
  hint,
  error,
  value,
  onChangeText,
  onSelect,
  ...inputProps
}) {
  const { t } = useTranslation('drugs');
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  // The delay lets a press on a suggestion finish after the press has taken the focus.
  const wasFocused = useDebouncedValue(isFocused, isFocused ? 0 : BLUR_DELAY_MS);
  const { ingredients, suggestions } = useDrugSuggestions(value);
  const description = describeIngredients(value, ingredients);
  const { isLargeText } = useTheme();
  const isDescriptionInline = description.length <= MAX_INLINE_DESCRIPTION_LENGTH && !isLargeText;

  function changeText(text) {
    setIsTyping(true);
    onChangeText(text);
  }

  function selectSuggestion(name) {
    setIsTyping(false);
    onSelect(name);
  }

  const ingredientLabel = (
    <Text variant="caption" color="secondary" numberOfLines={2} style={styles.ingredient}>
      {description}
    </Text>
  );
  return (
    <Field label={label} hint={(!isDescriptionInline && description) || hint} error={error}>
      <Input
        label={label}
        icon={Pill}
        placeholder={isLargeText ? undefined : t('namePlaceholder')}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        hasError={Boolean(error)}
        returnKeyType="next"
        submitBehavior="submit"
        autoCorrect={false}
        autoComplete="off"
        trailing={description !== '' && isDescriptionInline && ingredientLabel}
        {...inputProps}
      />
      {isTyping && (isFocused || wasFocused) && suggestions.length > 0 && (
        <View role="group" aria-label={t('suggestions')} style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Suggestion key={suggestion.name} onSelect={selectSuggestion} {...suggestion} />
          ))}
        </View>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ingredient: { maxWidth: '40%' },
  suggestions: {
    backgroundColor: colors.inset,
    borderRadius: radius.control,
    paddingVertical: spacing.xs,
  },
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
