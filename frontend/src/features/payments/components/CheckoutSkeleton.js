import { StyleSheet } from 'react-native';

import { Card, Row, Skeleton, SkeletonBlock, Stack } from '@/components';
import { spacing } from '@/theme';

const SUMMARY_LINE_WIDTHS = ['65%', '55%', '35%'];

export function CheckoutSkeleton() {
  return (
    <Skeleton>
      <Stack align="center" gap="lg" style={styles.status}>
        <SkeletonBlock width={128} height={128} isRound />
        <SkeletonBlock width="60%" height={22} />
        <SkeletonBlock width="75%" />
        <SkeletonBlock width="55%" height={38} isRound />
      </Stack>
      <Card>
        {SUMMARY_LINE_WIDTHS.map((width) => (
          <Row key={width}>
            <SkeletonBlock width={44} height={44} isRound />
            <SkeletonBlock width={width} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ status: { paddingVertical: 2 * spacing.xxl } });
