import type { LinkService } from '@liftgate/mobile/src/services/link-service';

/** Turns the page's path into a deep link, then clears it so that a reload is a plain restart. */
function takeDeepLink(): string | null {
  const path = `${location.pathname}${location.search}`.slice(1);
  history.replaceState(null, '', '/');
  return path === '' ? null : `liftgate://${path}`;
}

export const browserLinkService: LinkService = {
  getInitialUrl: async () => takeDeepLink(),

  // A test opens a link in the running app with `history.pushState` and a `popstate` event.
  onUrl(listener) {
    function reportDeepLink() {
      const url = takeDeepLink();
      if (url) listener(url);
    }
    window.addEventListener('popstate', reportDeepLink);
    return () => window.removeEventListener('popstate', reportDeepLink);
  },

  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  storeUrl: 'https://play.google.com/store/apps/details?id=app.liftgate',
  openSettings: async () => window.alert('On a phone, this opens Liftgate’s page in Settings.'),
};
