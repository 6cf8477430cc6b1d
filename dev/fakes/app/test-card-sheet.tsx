import { Button } from '@liftgate/mobile/src/components/shared/button';
import { ListRow } from '@liftgate/mobile/src/components/shared/list-row';
import { ModalSheet } from '@liftgate/mobile/src/components/shared/modal-sheet';
import { Stack } from '@liftgate/mobile/src/components/shared/stack';
import type { CardCollectorProps } from '@liftgate/mobile/src/services/card-collector';

import { TEST_CARDS, type TestCard } from '../server/test-cards';

const DESCRIPTIONS: Record<TestCard['behaviour'], string> = {
  succeeds: 'Charges succeed',
  declinesCharges: 'Saves, then declines every charge',
  rejectedOnSave: 'Is rejected when saved',
};

/** A fake of a processor's card entry. */
export function TestCardSheet({ onCollect, onCancel }: CardCollectorProps) {
  return (
    <ModalSheet isVisible title="Choose a test card" onDismiss={onCancel}>
      <Stack gap="none">
        {Object.values(TEST_CARDS).map((card) => (
          <ListRow
            key={card.token}
            icon="card-outline"
            tone={card.behaviour === 'succeeds' ? 'primary' : 'warning'}
            title={`${card.brand} ${card.lastFourDigits}`}
            subtitle={DESCRIPTIONS[card.behaviour]}
            onPress={() => onCollect(card.token)}
          />
        ))}
      </Stack>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </ModalSheet>
  );
}
