import { SkeletonList, Stack } from '@/components';

/** A trend card above a list of readings. */
export function VitalsSkeleton() {
  return (
    <Stack>
      <SkeletonList count={1} bodyHeight={230} />
      <SkeletonList count={3} />
    </Stack>
  );
}
