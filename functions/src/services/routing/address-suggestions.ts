import type { AddressSuggestion } from '@liftgate/domain/address-search';
import { MAX_ADDRESS_LENGTH } from '@liftgate/domain/geography';

import type { AddressEntry, AddressFile, House } from './region-files';

export function createEntrySuggestion(entry: AddressEntry): AddressSuggestion {
  const { kind, lat, lng } = entry;
  const name = entry.name.slice(0, MAX_ADDRESS_LENGTH);
  const locality = entry.locality || null;
  return { kind, address: name, publicName: name, locality, lat, lng, isApproximate: false };
}

export function createHouseSuggestion(
  { isHouseNumberFirst }: AddressFile,
  street: AddressEntry,
  [houseNumber, lat, lng]: House,
): AddressSuggestion {
  const parts = isHouseNumberFirst ? [houseNumber, street.name] : [street.name, houseNumber];
  const address = parts.join(' ').slice(0, MAX_ADDRESS_LENGTH);
  return { ...createEntrySuggestion(street), kind: 'house', address, lat, lng };
}

/** Positions a house number that the map lacks at the closest number that it has. */
export function createApproximateSuggestion(
  addressFile: AddressFile,
  street: AddressEntry,
  houseNumber: string,
): AddressSuggestion {
  const getDifference = ([otherNumber]: House) =>
    Math.abs(parseInt(otherNumber, 10) - parseInt(houseNumber, 10));
  const [closestHouse] = street.houses
    .filter((house) => !Number.isNaN(getDifference(house)))
    .sort((left, right) => getDifference(left) - getDifference(right));
  const [, lat, lng] = closestHouse ?? ['', street.lat, street.lng];
  return {
    ...createHouseSuggestion(addressFile, street, [houseNumber, lat, lng]),
    isApproximate: true,
  };
}
