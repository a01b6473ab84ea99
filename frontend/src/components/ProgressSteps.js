import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { Row } from './Stack';

const MAX_SPACED_STEPS = 24;

export function ProgressSteps({ label, stepCount, completedCount }) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      gap={stepCount > MAX_SPACED_STEPS ? 'none' : 'xs'}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < completedCount && styles.completedStep]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  completedStep: { backgroundColor: colors.primary },
}));
