import { MAX_STARS } from '@liftgate/domain/rating-rules';
import { useTranslation } from 'react-i18next';

import { Icon } from '../shared/icon';
import { Row } from '../shared/stack';

export const STAR_COUNTS = [1, 2, 3, 4, MAX_STARS] as const;

export function StarRow({ stars, size = 14 }: { stars: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('rating.label', { rating: stars })} gap="xs">
      {STAR_COUNTS.map((count) => (
        <Icon
          key={count}
          name={count <= stars ? 'star' : 'star-outline'}
          size={size}
          color="rating"
        />
      ))}
    </Row>
  );
}
