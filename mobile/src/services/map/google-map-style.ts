import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '../../constants/theme';

function createColorRule(featureType: string, elementType: string, color: string) {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHiddenRule(featureType: string, elementType: string) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** A later rule overrides an earlier one. */
export function createGoogleMapStyle({ colors, mapColors }: Theme): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', mapColors.land),
    createColorRule('all', 'labels.text.fill', colors.textSecondary),
    createColorRule('all', 'labels.text.stroke', mapColors.land),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.border),
    createColorRule('poi.park', 'geometry', mapColors.park),
    createColorRule('water', 'geometry', mapColors.water),
    createColorRule('road', 'geometry', mapColors.road),
    createColorRule('road.highway', 'geometry', mapColors.mainRoad),
    createHiddenRule('all', 'labels.icon'),
    createHiddenRule('poi.business', 'all'),
  ];
}
