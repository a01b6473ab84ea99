import { Row, Skeleton, SkeletonBlock, Stack } from '@/components';

export function SlotsSkeleton({ hasDoctorCard }) {
  const renderRow = (count, height) => (
    <Row gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Stack key={index} fill>
          <SkeletonBlock height={height} />
        </Stack>
      ))}
    </Row>
  );
  return (
    <Skeleton>
      {hasDoctorCard && <SkeletonBlock height={80} />}
      <SkeletonBlock width="30%" height={24} />
      {renderRow(5, 76)}
      <SkeletonBlock width="25%" />
      {renderRow(3, 44)}
      {renderRow(3, 44)}
    </Skeleton>
  );
}
