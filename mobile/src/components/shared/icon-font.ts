import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../../assets/fonts/icons.json';

/** The Ionicons that the app uses. After naming a new one, run `npm run fonts:build`. */
export const IconFont = createIconSet<keyof typeof glyphMap, 'icons'>(
  glyphMap,
  'icons',
  require('../../../assets/fonts/icons.ttf'),
);
