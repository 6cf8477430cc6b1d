import { DAY_MS, HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import { Chip } from '@liftgate/mobile/src/components/shared/chip';
import { ListGroup } from '@liftgate/mobile/src/components/shared/list-row';
import { Row } from '@liftgate/mobile/src/components/shared/stack';
import { SwitchRow } from '@liftgate/mobile/src/components/shared/switch-row';
import { Text } from '@liftgate/mobile/src/components/shared/text';
import { useServices } from '@liftgate/mobile/src/contexts/services-context';
import { useMutation, useQuery } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import { useEffect } from 'react';

import { devApi } from './dev-api';
import { PanelSection } from './panel-section';

const CLOCK_STEPS = [
  { label: '+10 min', durationMs: 10 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

/** The app corrects its clock from the header of any API response. */
function useAppClockSync(clockOffsetMs: number | undefined): void {
  const { api } = useServices();
  useEffect(() => {
    if (clockOffsetMs) void Promise.allSettled([api.status.getMinimumApiVersion.query()]);
  }, [api, clockOffsetMs]);
}

export function ServerSection() {
  const { data: state, error } = useQuery(devApi.getState.queryOptions());
  const advanceClock = useMutation(devApi.advanceClock.mutationOptions());
  const updateState = useMutation(devApi.updateState.mutationOptions());
  useAppClockSync(state?.clockOffsetMs);

  return (
    <PanelSection title="Server" error={error ?? advanceClock.error ?? updateState.error}>
      {state && (
        <Text color="textSecondary">
          Its clock reads {DateTime.fromMillis(state.serverTime).toFormat('ccc d LLL, HH:mm')}.
        </Text>
      )}
      <Row gap="sm" wrap>
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <Chip key={label} label={label} onPress={() => advanceClock.mutate({ durationMs })} />
        ))}
      </Row>
      <ListGroup>
        <SwitchRow
          icon="card-outline"
          title="Fail the next charge"
          isDisabled={state?.paymentMode !== 'card'}
          value={state?.shouldDeclineNextCharge ?? false}
          onChange={(shouldDeclineNextCharge) => updateState.mutate({ shouldDeclineNextCharge })}
        />
        <SwitchRow
          icon="map-outline"
          title="Fail routing"
          value={state?.routing === 'failing'}
          onChange={(isFailing) =>
            updateState.mutate({ routing: isFailing ? 'failing' : 'region' })
          }
        />
      </ListGroup>
    </PanelSection>
  );
}
