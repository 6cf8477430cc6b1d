import type { AddressKind } from '@liftgate/domain/address-search';

import type { IconName } from '../shared/icon';

export const ADDRESS_ICONS: Record<AddressKind, IconName> = {
  airport: 'airplane-outline',
  bank: 'cash-outline',
  busStation: 'bus-outline',
  cafe: 'cafe-outline',
  cinema: 'film-outline',
  doctor: 'medkit-outline',
  fuel: 'car-outline',
  hospital: 'medkit-outline',
  hotel: 'bed-outline',
  house: 'location-outline',
  library: 'library-outline',
  locality: 'map-outline',
  mall: 'bag-handle-outline',
  museum: 'color-palette-outline',
  nursery: 'balloon-outline',
  park: 'leaf-outline',
  pharmacy: 'bandage-outline',
  restaurant: 'restaurant-outline',
  school: 'school-outline',
  shop: 'storefront-outline',
  sports: 'barbell-outline',
  station: 'train-outline',
  street: 'trail-sign-outline',
  supermarket: 'cart-outline',
  university: 'school-outline',
  venue: 'business-outline',
  worship: 'business-outline',
};
