import Crown from 'lucide-react-native/icons/crown';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { IconCircle } from '@/components';

const ICONS = {
  consultation: { icon: Stethoscope, tone: 'primary' },
  subscription: { icon: Crown, tone: 'accent' },
};

export function PurposeIcon({ purpose, size }) {
  return <IconCircle size={size} {...ICONS[purpose]} />;
}
