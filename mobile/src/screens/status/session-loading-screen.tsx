import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Logo } from '../../components/shared/artwork';
import { Button } from '../../components/shared/button';
import { QueryState } from '../../components/shared/query-state';
import { Stack } from '../../components/shared/stack';
import type { LiveResult } from '../../hooks/data/use-listener';
import { useSignOut } from '../../hooks/use-sign-out';
import { useTheme } from '../../hooks/use-theme';
import { StatusScreen } from './status-screen';

/** Shown while a signed-in user has no cached session, with a sign-out in case it never loads. */
export function SessionLoadingScreen({ session }: { session: LiveResult<unknown> }) {
  const { t } = useTranslation(['app', 'common']);
  const { colors } = useTheme();
  const signOut = useSignOut();

  return (
    <StatusScreen>
      <QueryState
        query={session}
        skeleton={
          <Stack align="center" gap="xl">
            <Logo size={88} />
            <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
          </Stack>
        }
      />
      <Button variant="text" label={t('signOut')} onPress={() => signOut.mutate()} />
    </StatusScreen>
  );
}
