import { iso1A2Code } from '@rapideditor/country-coder';

import type { AddressFile } from '../../src/services/routing/region-files';
import { SpatialIndex } from '../../src/services/routing/spatial-index';
import { findMostFrequentValue } from './collections';
import { createLocalityFinder } from './localities';
import { calculateCenter, type MapFeature } from './map-features';
import { CommandError } from './command-error';
import { createStreetEntries } from './street-entries';
import { createVenueEntries } from './venue-entries';

/** Countries that write "12 Main Street" rather than "Hauptstraße 12". */
const HOUSE_NUMBER_FIRST_COUNTRIES =
  'AE AU BD BW CA DZ EG FR GB GH IE IN JM KE LK LU MA MC MY NA NG NZ PH PK SA SG TH TN TT UG US VN ZA ZM ZW';

function findLargestTown(features: MapFeature[]): string | undefined {
  const getPopulation = ({ tags }: MapFeature) => Number(tags.population) || 0;
  const listByPopulation = (place: string) =>
    features
      .filter(({ tags }) => tags.place === place && tags.name)
      .sort((left, right) => getPopulation(right) - getPopulation(left));
  return [...listByPopulation('city'), ...listByPopulation('town')][0]?.tags.name;
}

export function createAddressFile(features: MapFeature[], defaultAreaName: string): AddressFile {
  const roads = features.filter(({ roadPoints }) => roadPoints.length > 0);
  if (roads.length === 0) {
    throw new CommandError('The extract contains no roads with node coordinates.');
  }
  const localities = createLocalityFinder(features);
  const entries = [
    ...createStreetEntries(features, localities),
    ...createVenueEntries(features, localities),
  ];

  const towns = entries.map(({ locality }) => locality.split(', ').at(-1));
  const areaName = findLargestTown(features) ?? findMostFrequentValue(towns) ?? defaultAreaName;
  const townEntry = entries.find(({ kind, name }) => kind === 'locality' && name === areaName);
  const roadCenter = calculateCenter(roads);
  const { lat, lng } = townEntry ?? new SpatialIndex(roads).findNearest(roadCenter) ?? roadCenter;
  const countryCode = iso1A2Code([lng, lat]) ?? '';

  return {
    areaName,
    center: { lat, lng },
    isHouseNumberFirst: HOUSE_NUMBER_FIRST_COUNTRIES.split(' ').includes(countryCode),
    entries,
  };
}
