import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { createRequiredContext } from './required-context';
import { useServices } from './services-context';

interface PendingLink {
  pendingUrl: string | null;
  /** Opens a deep link as soon as a navigator can. Null discards the pending one. */
  setPendingUrl: (url: string | null) => void;
}

const [PendingLinkContext, usePendingLink] =
  createRequiredContext<PendingLink>('PendingLinkContext');

export { usePendingLink };

/** Holds a deep link across the cold start and the sign-in that precede its screen. */
export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { links, push } = useServices();
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useEffect(() => {
    void links.getInitialUrl().then((url) => url && setPendingUrl(url));
    return links.onUrl(setPendingUrl);
  }, [links]);
  useEffect(() => push.onAlertOpened(setPendingUrl), [push]);

  const value = useMemo(() => ({ pendingUrl, setPendingUrl }), [pendingUrl]);
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}
