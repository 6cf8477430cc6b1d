import type { SeriesDescription } from '../../utils/describe-series';
import { DetailLine } from '../shared/detail-line';
import { RouteEndpoints } from '../shared/route-endpoints';
import { Row, Stack } from '../shared/stack';
import { StatusTag } from '../shared/status-tag';
import { Text } from '../shared/text';

export function SeriesSummary({ title, status, pickup, destination, details }: SeriesDescription) {
  return (
    <Stack gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="button">{title}</Text>
        {status && <StatusTag {...status} />}
      </Row>
      <RouteEndpoints pickup={pickup} destination={destination} />
      <DetailLine icon="repeat" text={details} />
    </Stack>
  );
}
