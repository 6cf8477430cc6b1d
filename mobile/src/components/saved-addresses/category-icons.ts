import type { SavedAddressCategory } from '@liftgate/domain/documents/saved-address';

import type { IconName } from '../shared/icon';

export const CATEGORY_ICONS: Record<SavedAddressCategory, IconName> = {
  school: 'school-outline',
  work: 'briefcase-outline',
  station: 'train-outline',
  airport: 'airplane-outline',
  shops: 'bag-handle-outline',
  sport: 'barbell-outline',
  family: 'heart-outline',
  other: 'bookmark-outline',
};
