import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const SEVERITIES = {
  minor: { tone: 'info', icon: Info },
  moderate: { tone: 'warning', icon: TriangleAlert },
  major: { tone: 'danger', icon: OctagonAlert },
};
