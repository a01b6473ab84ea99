import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Input } from './Input';

const MAX_QUERY_LENGTH = 100;

export function SearchInput({ placeholder, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('actions.clear')}
      hitSlop={spacing.md}
      onPress={() => onChangeText('')}
    >
      <Icon icon={CircleX} color="secondary" />
    </Touchable>
  );
  return (
    <Input
      label={placeholder}
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      autoCorrect={false}
      trailing={value !== '' && clearButton}
      {...inputProps}
    />
  );
}
