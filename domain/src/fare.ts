import type { Route } from './geography';
import { getMinorDigits } from './money';

/** The four fare constants are in major units: 0.35 a minute is not a whole number of yen. */
export interface Pricing {
  currency: string;
  shareRate: number;
  minimumFare: number;
  baseFare: number;
  farePerKm: number;
  farePerMinute: number;
}

export interface Fare {
  equivalentFareMinor: number;
  contributionMinor: number;
}

export interface Quote extends Route, Fare {
  currency: string;
}

interface Trip {
  distanceKm: number;
  durationMin: number;
  seats: number;
}

// Fares use scaled integers: in floating point, 7.10 × 0.25 rounds to 1.75 instead of 1.80.
const SCALE = 10_000n;
const TENTHS_PER_KM = 10n;
const CONTRIBUTION_STEPS_PER_MAJOR_UNIT = 20;

export function createDefaultPricing(currency: string): Pricing {
  return {
    currency,
    shareRate: 0.25,
    minimumFare: 7,
    baseFare: 2.5,
    farePerKm: 1.5,
    farePerMinute: 0.35,
  };
}

function toScaled(value: number): bigint {
  return BigInt(Math.round(value * Number(SCALE)));
}

function divideHalfUp(numerator: bigint, denominator: bigint): bigint {
  return (2n * numerator + denominator) / (2n * denominator);
}

/** Rounds `numerator / denominator` minor units half-up to 0.05, or to 1 with no decimals. */
function roundContribution(numerator: bigint, denominator: bigint, currency: string): number {
  const step = BigInt(
    Math.ceil(10 ** getMinorDigits(currency) / CONTRIBUTION_STEPS_PER_MAJOR_UNIT),
  );
  return Number(divideHalfUp(numerator, denominator * step) * step);
}

function calculateEquivalentFareMinor(trip: Trip, pricing: Pricing): bigint {
  const distanceTenths = BigInt(Math.round(trip.distanceKm * 10));
  const minutes = BigInt(Math.round(trip.durationMin));
  const metered =
    toScaled(pricing.baseFare) * TENTHS_PER_KM +
    toScaled(pricing.farePerKm) * distanceTenths +
    toScaled(pricing.farePerMinute) * minutes * TENTHS_PER_KM;
  const minimum = toScaled(pricing.minimumFare) * TENTHS_PER_KM;
  const minorPerMajor = BigInt(10 ** getMinorDigits(pricing.currency));
  return divideHalfUp(
    (metered > minimum ? metered : minimum) * minorPerMajor,
    SCALE * TENTHS_PER_KM,
  );
}

/** Prices `trip` at 0.1 km and whole minutes, so that the figures shown give the fare shown. */
export function calculateFare(trip: Trip, pricing: Pricing): Fare {
  const equivalentFareMinor = calculateEquivalentFareMinor(trip, pricing);
  const seatsFactor = toScaled(1 + 0.25 * (trip.seats - 1));
  return {
    equivalentFareMinor: Number(equivalentFareMinor),
    contributionMinor: roundContribution(
      equivalentFareMinor * toScaled(pricing.shareRate) * seatsFactor,
      SCALE * SCALE,
      pricing.currency,
    ),
  };
}

export function createQuote(route: Route, seats: number, pricing: Pricing): Quote {
  const distanceKm = Math.round(route.distanceKm * 10) / 10;
  const durationMin = Math.round(route.durationMin);
  return {
    distanceKm,
    durationMin,
    polyline: route.polyline,
    currency: pricing.currency,
    ...calculateFare({ distanceKm, durationMin, seats }, pricing),
  };
}

export function calculateHalfContribution(contributionMinor: number, currency: string): number {
  return roundContribution(BigInt(contributionMinor), 2n, currency);
}
