import { getDistanceKm } from '@liftgate/domain/geography';

import type { AddressEntry } from '../../src/services/routing/region-files';
import { splitWords } from '../../src/services/routing/search-terms';
import { SpatialIndex } from '../../src/services/routing/spatial-index';
import { groupBy, listDistinctValues } from './collections';
import { isLocality, type LocalityFinder } from './localities';
import { listAliases, listQualifiers, type MapFeature } from './map-features';
import { findVenueKind } from './venue-tags';

/** The centre of a park or a campus can be too far from any road to route to. */
const MAX_CENTER_TO_ROAD_KM = 0.15;
const MAX_TERMINAL_DISTANCE_KM = 5;
/** A venue is often mapped twice, as a point and as its grounds. */
const MAX_DUPLICATE_DISTANCE_KM = 0.2;
const STATION_WORD = /station|bahnhof|hbf|gare|estaci|estaç|stazione|вокзал|станция|駅|站/i;

interface Venue {
  kind: AddressEntry['kind'];
  name: string;
  aliases: string[];
  feature: MapFeature;
}

function listVenues(feature: MapFeature): Venue[] {
  const { tags } = feature;
  const isEstate = tags.landuse === 'residential';
  const kind = isLocality(feature) || isEstate ? 'locality' : findVenueKind(tags);
  if (!kind || !tags.name || feature.roadPoints.length > 0) return [];
  if (tags.aeroway === 'aerodrome' || tags.aeroway === 'terminal') return [];
  // A station usually carries the bare name of its town.
  const needsSuffix = kind === 'station' && !STATION_WORD.test(tags.name);
  const name = needsSuffix ? `${tags.name} station` : tags.name;
  return [{ kind, name, aliases: listAliases(tags), feature }];
}

function formatTerminalName(airportName: string, terminalName: string | undefined): string {
  if (!terminalName) return airportName;
  const airportWords = splitWords(airportName);
  const namesAirport = splitWords(terminalName).some((word) => airportWords.includes(word));
  return namesAirport ? terminalName : `${airportName}, ${terminalName}`;
}

/** The centre of an aerodrome is on its runway, so each airport is listed at its terminals. */
function listAirportVenues(features: MapFeature[]): Venue[] {
  const airports = features.filter(({ tags }) => tags.aeroway === 'aerodrome' && tags.name);
  const airportIndex = new SpatialIndex(airports);
  const terminals = features
    .filter(({ tags }) => tags.aeroway === 'terminal')
    .map((feature) => ({
      feature,
      airport: airportIndex.findNearest(feature, MAX_TERMINAL_DISTANCE_KM),
    }));

  const airportVenues = airports.flatMap((airport) => {
    const ownTerminals = terminals
      .filter((terminal) => terminal.airport === airport)
      .map(({ feature }) => feature);
    const namedTerminals = ownTerminals.filter(({ tags }) => tags.name);
    const airportName = airport.tags.name ?? '';
    const aliases = [airportName, ...listAliases(airport.tags)];
    const features = namedTerminals.length > 0 ? namedTerminals : [ownTerminals[0] ?? airport];
    return features.map((feature): Venue => {
      const name = formatTerminalName(airportName, feature.tags.name);
      return { kind: 'airport', name, aliases, feature };
    });
  });
  const standaloneVenues = terminals.flatMap(({ feature, airport }): Venue[] =>
    !airport && feature.tags.name
      ? [{ kind: 'airport', name: feature.tags.name, aliases: listAliases(feature.tags), feature }]
      : [],
  );
  return [...airportVenues, ...standaloneVenues];
}

function removeDuplicates(venues: Venue[]): Venue[] {
  const isDuplicate = (left: Venue, right: Venue) =>
    getDistanceKm(left.feature, right.feature) < MAX_DUPLICATE_DISTANCE_KM;
  const countGeneric = ({ kind }: Venue) => Number(kind === 'venue');
  return groupBy(venues, ({ name }) => splitWords(name).join('')).flatMap((group) =>
    group
      .sort((left, right) => countGeneric(left) - countGeneric(right))
      .filter((venue, index) => !group.slice(0, index).some((other) => isDuplicate(venue, other))),
  );
}

export function createVenueEntries(features: MapFeature[], localities: LocalityFinder) {
  const roadIndex = new SpatialIndex(
    features
      .filter(({ tags }) => !tags.highway?.startsWith('motorway'))
      .flatMap(({ roadPoints }) => roadPoints),
  );

  function createEntry({ kind, name, aliases, feature }: Venue): AddressEntry {
    const { tags } = feature;
    const hasExtent = feature.isArea || kind === 'locality' || kind === 'airport';
    const isFarFromRoad = hasExtent && !roadIndex.findNearest(feature, MAX_CENTER_TO_ROAD_KM);
    const { lat, lng } = (isFarFromRoad ? roadIndex.findNearest(feature) : null) ?? feature;
    const locality =
      kind === 'locality'
        ? (localities.findTown(feature) ?? '')
        : localities.formatLocality(feature, tags['addr:city']);
    const qualifiers = [...listQualifiers(tags), tags['addr:street'], tags['addr:housenumber']];
    return {
      kind,
      name,
      aliases,
      lat,
      lng,
      locality: locality === name ? '' : locality,
      qualifiers: listDistinctValues(qualifiers),
      houses: [],
      roadPositions: [],
      ...(kind === 'hospital' && tags.emergency === 'yes' && { hasEmergencyDepartment: true }),
    };
  }

  const venues = [...listAirportVenues(features), ...features.flatMap(listVenues)];
  return removeDuplicates(venues).map(createEntry);
}
