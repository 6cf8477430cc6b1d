import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../constants/theme';
import { Icon } from '../shared/icon';
import { Pressable } from '../shared/pressable';
import { Row } from '../shared/stack';
import { STAR_COUNTS } from './star-row';

interface StarInputProps {
  /** 0 while nothing is chosen. */
  value: number;
  onChange: (stars: number) => void;
  size?: number;
}

export function StarInput({ value, onChange, size = 42 }: StarInputProps) {
  const { t } = useTranslation('ratings');
  const padding = Math.max(spacing.xs, (sizes.touchTarget - size) / 2);
  return (
    <Row role="radiogroup" aria-label={t('starsLabel')} gap="none" justify="center">
      {STAR_COUNTS.map((count) => (
        <Pressable
          key={count}
          role="radio"
          aria-checked={count === value}
          label={t('stars', { count })}
          onPress={() => onChange(count)}
          style={{ padding }}
        >
          <Icon name={count <= value ? 'star' : 'star-outline'} size={size} color="rating" />
        </Pressable>
      ))}
    </Row>
  );
}
