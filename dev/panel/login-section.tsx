import { Chip } from '@liftgate/mobile/src/components/shared/chip';
import { Row } from '@liftgate/mobile/src/components/shared/stack';
import { useServices } from '@liftgate/mobile/src/contexts/services-context';
import { useSignOut } from '@liftgate/mobile/src/hooks/use-sign-out';
import { useMutation } from '@tanstack/react-query';

import { TEST_LOGINS } from '../seed/test-logins';
import { devClient } from './dev-api';
import { PanelSection } from './panel-section';

export function LoginSection() {
  const { auth } = useServices();
  const signOut = useSignOut();
  const switchLogin = useMutation({
    async mutationFn(email: string) {
      const token = await devClient.createSignInToken.mutate({ email });
      await signOut.mutateAsync();
      await auth.signInWithToken(token);
    },
  });

  return (
    <PanelSection title="Sign in as" error={switchLogin.error}>
      <Row gap="sm" wrap>
        {Object.values(TEST_LOGINS).map(({ email, name, role }) => (
          <Chip
            key={email}
            label={`${name.split(' ')[0]}, ${role}`}
            onPress={() => switchLogin.mutate(email)}
          />
        ))}
        <Chip label="Nobody" icon="log-out-outline" onPress={() => signOut.mutate()} />
      </Row>
    </PanelSection>
  );
}
