import type { VenueKind } from '@liftgate/domain/address-search';

import type { Tags } from './map-features';

/** The first row that matches a feature gives its kind. */
const VENUE_TAGS: [kind: VenueKind, key: string, valuePattern: RegExp][] = [
  ['station', 'railway', /^(station|halt)$/],
  ['busStation', 'amenity', /^bus_station$/],
  ['school', 'amenity', /^school$/],
  ['nursery', 'amenity', /^(kindergarten|childcare)$/],
  ['university', 'amenity', /^(university|college)$/],
  ['hospital', 'amenity', /^hospital$/],
  ['doctor', 'amenity', /^(clinic|doctors|dentist)$/],
  ['pharmacy', 'amenity', /^pharmacy$/],
  ['mall', 'shop', /^(mall|department_store)$/],
  ['supermarket', 'shop', /^supermarket$/],
  ['restaurant', 'amenity', /^(restaurant|fast_food|pub|bar)$/],
  ['cafe', 'amenity', /^cafe$/],
  ['hotel', 'tourism', /^(hotel|motel|hostel|guest_house)$/],
  ['park', 'leisure', /^park$/],
  ['sports', 'leisure', /^(sports_centre|fitness_centre|stadium|swimming_pool|golf_course)$/],
  ['worship', 'amenity', /^place_of_worship$/],
  ['library', 'amenity', /^library$/],
  ['cinema', 'amenity', /^cinema$/],
  ['museum', 'tourism', /^museum$/],
  ['bank', 'amenity', /^bank$/],
  ['fuel', 'amenity', /^fuel$/],
  ['shop', 'shop', /./],
  ['venue', 'amenity', /./],
  ['venue', 'leisure', /./],
  ['venue', 'tourism', /^(?!information$)./],
  ['venue', 'office', /./],
  ['venue', 'craft', /./],
  ['venue', 'healthcare', /./],
  ['venue', 'historic', /./],
  // A venue's name is shown to every member, and the name of a home would identify it.
  ['venue', 'building', /^(commercial|office|industrial|retail|public|civic|school|church)$/],
];

export function findVenueKind(tags: Tags): VenueKind | undefined {
  return VENUE_TAGS.find(([, key, valuePattern]) => valuePattern.test(tags[key] ?? ''))?.[0];
}
