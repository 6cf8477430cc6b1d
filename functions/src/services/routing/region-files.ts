import type { Coordinates } from '@liftgate/domain/geography';
import type { VenueKind } from '@liftgate/domain/address-search';

export const TILE_DIRECTORY_NAME = 'tiles';
export const ADDRESS_FILE_NAME = 'addresses.json';

/** Tuples keep the file small enough to parse 500,000 addresses during a cold start. */
export type Position = [lat: number, lng: number];
export type House = [houseNumber: string, lat: number, lng: number];

/** One street, venue or locality. House numbers are resolved inside the street that matched. */
export interface AddressEntry extends Coordinates {
  kind: 'street' | 'locality' | VenueKind;
  name: string;
  /** Translations, former names and codes. */
  aliases: string[];
  locality: string;
  /** Text that narrows a query but never matches alone: postcodes, towns, a venue's street. */
  qualifiers: string[];
  houses: House[];
  /** Points along a street, for reverse geocoding. */
  roadPositions: Position[];
  /** Present only on a hospital that the map marks as having one. */
  hasEmergencyDepartment?: true;
}

export interface AddressFile {
  areaName: string;
  center: Coordinates;
  isHouseNumberFirst: boolean;
  entries: AddressEntry[];
}
