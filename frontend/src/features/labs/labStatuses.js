import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TestTube from 'lucide-react-native/icons/test-tube';

/** In the order that a test passes through them. */
export const LAB_STATUSES = {
  ordered: { icon: Clock, tone: 'warning' },
  sample_taken: { icon: TestTube, tone: 'info' },
  resulted: { icon: Check, tone: 'success' },
};

/** @param {import('@/services/apiTypes').LabOrder} labOrder */
export function countOutOfRangeValues(labOrder) {
  return labOrder.resultValues.filter(({ flag }) => flag === 'low' || flag === 'high').length;
}
