import type { AddressEntry } from './region-files';

/** A station is usually mapped under the bare name of its town, so its local word is needed too. */
const LOCAL_STATION_WORDS = ['bahnhof', 'gare', 'estacion', 'stazione'];

/** English and Spanish phrases that find a venue by its kind, whatever language its name is in. */
export const VENUE_KEYWORDS: Partial<Record<AddressEntry['kind'], string[]>> = {
  airport: ['airport', 'airport terminal', 'international airport', 'aeropuerto'],
  station: [
    'station',
    'train station',
    'railway station',
    'metro station',
    'subway station',
    'estacion de tren',
    'estacion de metro',
    ...LOCAL_STATION_WORDS,
  ],
  busStation: ['bus station', 'coach station', 'estacion de autobuses'],
  school: [
    'school',
    'primary school',
    'elementary school',
    'secondary school',
    'high school',
    'escuela',
    'colegio',
  ],
  nursery: ['nursery', 'kindergarten', 'preschool', 'daycare', 'guarderia'],
  university: ['university', 'college', 'universidad'],
  hospital: ['hospital'],
  doctor: ['doctor', 'clinic', 'medico', 'clinica'],
  pharmacy: ['pharmacy', 'chemist', 'drugstore', 'farmacia'],
  mall: ['mall', 'shopping centre', 'shopping center', 'shopping mall', 'centro comercial'],
  supermarket: ['supermarket', 'groceries', 'grocery store', 'supermercado'],
  restaurant: ['restaurant', 'restaurante'],
  cafe: ['cafe', 'coffee', 'cafeteria'],
  hotel: ['hotel'],
  park: ['park', 'parque'],
  sports: ['sports', 'gym', 'gimnasio'],
  worship: ['place of worship', 'templo'],
  library: ['library', 'biblioteca'],
  cinema: ['cinema', 'movies', 'cine'],
  museum: ['museum', 'museo'],
  bank: ['bank', 'banco'],
  fuel: ['fuel', 'petrol station', 'gas station', 'gasolinera'],
};
