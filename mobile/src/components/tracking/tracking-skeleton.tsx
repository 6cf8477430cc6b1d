import { sizes } from '../../constants/theme';
import { Skeleton, SkeletonGroup } from '../shared/skeleton';

export function TrackingSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="50%" height={28} />
      <Skeleton width="70%" />
      <Skeleton height={76} radius="card" />
      <Skeleton height={sizes.button} />
    </SkeletonGroup>
  );
}
