import { useEffect, useRef } from 'react';

import { useServices } from '../../contexts/services-context';
import { useUserId } from '../../contexts/session-context';
import { i18n } from '../../locales/i18n';

/**
 * Stores the phone's language for mail. It writes at most once a session, because two phones with
 * different languages would otherwise overwrite each other in an infinite loop.
 */
export function useLanguageSync(storedLanguage: string | undefined): void {
  const { store } = useServices();
  const userId = useUserId();
  const hasWritten = useRef(false);

  useEffect(() => {
    if (hasWritten.current || storedLanguage === undefined || storedLanguage === i18n.language)
      return;
    hasWritten.current = true;
    store
      .updateDocument('userDetails', userId, { language: i18n.language })
      .catch((error: unknown) => console.warn('Updating the stored language failed.', error));
  }, [store, storedLanguage, userId]);
}
