import { Skeleton, SkeletonGroup } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';

export function ChatSkeleton() {
  return (
    <Stack fill justify="flex-end">
      <SkeletonGroup>
        <Skeleton width="65%" height={56} radius="card" />
        <Row justify="flex-end">
          <Skeleton width="55%" height={56} radius="card" />
        </Row>
        <Skeleton width="45%" height={56} radius="card" />
      </SkeletonGroup>
    </Stack>
  );
}
