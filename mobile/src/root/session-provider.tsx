import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ChatOutboxProvider } from '../contexts/chat-outbox-context';
import { SessionContext } from '../contexts/session-context';
import { useLanguageSync } from '../hooks/account/use-language-sync';
import { useSignOutOnDeletion } from '../hooks/account/use-sign-out-on-deletion';
import { useLiveSession } from '../hooks/use-live-session';
import { SessionLoadingScreen } from '../screens/status/session-loading-screen';

/** Renders `children` once the session is known, from the persisted cache if it is there. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const isRestoring = useIsRestoring();
  const session = useLiveSession();
  useSignOutOnDeletion();
  useLanguageSync(session.data?.userDetails.language);

  if (isRestoring) return null;
  if (!session.data) return <SessionLoadingScreen session={session} />;
  return (
    <SessionContext value={session.data}>
      <ChatOutboxProvider>{children}</ChatOutboxProvider>
    </SessionContext>
  );
}
