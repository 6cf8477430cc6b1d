import type { Vehicle } from '@liftgate/domain/documents/user';

import { i18n } from '../locales/i18n';

/** "Blue Škoda Octavia". */
export function formatVehicle({
  colour,
  make,
  model,
}: Pick<Vehicle, 'colour' | 'make' | 'model'>): string {
  return i18n.t('vehicle', { ns: 'rides', colour, make, model });
}
