import type { AddressEntry } from './region-files';

/** A station is usually mapped under the bare name of its town, so its local word is needed too. */
const LOCAL_STATION_WORDS = ['bahnhof', 'gare', 'estacion', 'stazione'];

/** English phrases that find a venue by its kind, whatever language its name is in. */
export const VENUE_KEYWORDS: Partial<Record<AddressEntry['kind'], string[]>> = {
  airport: ['airport', 'airport terminal', 'international airport'],
  station: [
    'station',
    'train station',
    'railway station',
    'metro station',
    'subway station',
    ...LOCAL_STATION_WORDS,
  ],
  busStation: ['bus station', 'coach station'],
  school: ['school', 'primary school', 'elementary school', 'secondary school', 'high school'],
  nursery: ['nursery', 'kindergarten', 'preschool', 'daycare'],
  university: ['university', 'college'],
  hospital: ['hospital'],
  doctor: ['doctor', 'clinic'],
  pharmacy: ['pharmacy', 'chemist', 'drugstore'],
  mall: ['mall', 'shopping centre', 'shopping center', 'shopping mall'],
  supermarket: ['supermarket', 'groceries', 'grocery store'],
  restaurant: ['restaurant'],
  cafe: ['cafe', 'coffee'],
  hotel: ['hotel'],
  park: ['park'],
  sports: ['sports', 'gym'],
  worship: ['place of worship'],
  library: ['library'],
  cinema: ['cinema', 'movies'],
  museum: ['museum'],
  bank: ['bank'],
  fuel: ['fuel', 'petrol station', 'gas station'],
};
