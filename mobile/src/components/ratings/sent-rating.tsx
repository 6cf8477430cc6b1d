import type { Rating } from '@liftgate/domain/documents/rating';
import { useTranslation } from 'react-i18next';

import { useMemberName } from '../../hooks/use-member-name';
import { Card } from '../shared/card';
import { EmptyState } from '../shared/empty-state';
import { Text } from '../shared/text';
import { StarRow } from './star-row';

export function SentRating({ rating }: { rating: Rating }) {
  const { t } = useTranslation('ratings');
  const name = useMemberName(rating.toId);
  return (
    <>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('rated', { name })}
        message={t(rating.isPublished ? 'published' : 'publication')}
      />
      <Card style={{ alignItems: 'center' }}>
        <StarRow stars={rating.stars} size={28} />
        {rating.comment !== null && <Text align="center">{rating.comment}</Text>}
      </Card>
    </>
  );
}
