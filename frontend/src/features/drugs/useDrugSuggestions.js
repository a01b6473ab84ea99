import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { useDrugSuggestionsQuery } from './api/drugQueries';
import { MAX_DRUG_NAME_LENGTH } from './drugNames';

const MIN_QUERY_LENGTH = 2;
const SEARCH_DELAY_MS = 150;

/** The `ingredients` of the name `text`, and `suggestions` that complete it. */
export function useDrugSuggestions(text) {
  const name = text.trim();
  const query = useDebouncedValue(name, SEARCH_DELAY_MS);
  const { data, isPlaceholderData } = useDrugSuggestionsQuery(query, {
    enabled: query.length >= MIN_QUERY_LENGTH && query.length <= MAX_DRUG_NAME_LENGTH,
  });
  if (!data || Math.min(name.length, query.length) < MIN_QUERY_LENGTH)
    return { ingredients: [], suggestions: [] };
  return {
    // Suggestions may lag behind the text, but the ingredients of another name must never show.
    ingredients: query === name && !isPlaceholderData ? data.ingredients : [],
    suggestions: data.suggestions.filter(
      (suggestion) => !name.toLowerCase().includes(suggestion.name.toLowerCase()),
    ),
  };
}
