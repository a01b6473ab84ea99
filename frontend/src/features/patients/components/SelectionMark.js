import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon } from '@/components';

/** The trailing mark of a row that acts as a radio button. */
export function SelectionMark({ isSelected }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'primary' : 'controlBorder'}
      size={24}
    />
  );
}
