import { useTrustedDriver } from '../../hooks/trusted-drivers/use-trusted-drivers';
import { useMember } from '../../hooks/use-member';
import { TrustSwitches } from './trust-switches';

const MIN_GOOD_RIDE_STARS = 4;

/** Offers trust after a good rating. Existing trust always shows, so that a poor ride can end it. */
export function TrustPrompt({ driverId, stars }: { driverId: string; stars: number }) {
  const driver = useMember(driverId);
  const { data: trust } = useTrustedDriver(driverId);
  if (!driver || (stars < MIN_GOOD_RIDE_STARS && !trust)) return null;
  return <TrustSwitches driverId={driverId} />;
}
