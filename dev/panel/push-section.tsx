import { Chip } from '@liftgate/mobile/src/components/shared/chip';
import { Row } from '@liftgate/mobile/src/components/shared/stack';

import type { FakePushService } from '../fakes/app/fake-push-service';
import { PanelSection } from './panel-section';

export function PushSection({ push }: { push: FakePushService }) {
  return (
    <PanelSection title="Push" error={null}>
      <Row>
        <Chip label="Send this phone a test alert" onPress={push.emitTestNotification} />
      </Row>
    </PanelSection>
  );
}
