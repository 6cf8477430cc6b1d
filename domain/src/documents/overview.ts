export interface OverviewCounts {
  requestCount: number;
  matchedCount: number;
  completedCount: number;
  distanceMetres: number;
  savedMinor: number;
  /** A histogram of the time to first offer, keyed by `getOfferDelayBucket`. */
  offerDelayCounts?: Record<string, number>;
}

/** `monthlyTotals/{communityId}_{month}`: readable by admins. It refers to no person or ride. */
export interface MonthlyTotals extends OverviewCounts {
  communityId: string;
  /** `YYYY-MM` in the community's time zone. */
  month: string;
}
