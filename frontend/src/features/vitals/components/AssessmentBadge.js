import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

const APPEARANCES = {
  urgentLow: { tone: 'danger', icon: TriangleAlert },
  low: { tone: 'warning', icon: ArrowDown },
  inRange: { tone: 'success' },
  high: { tone: 'warning', icon: ArrowUp },
  urgentHigh: { tone: 'danger', icon: TriangleAlert },
};

export function AssessmentBadge({ assessment }) {
  const { t } = useTranslation('vitals');
  return <Badge label={t(`assessments.${assessment}`)} {...APPEARANCES[assessment]} />;
}
