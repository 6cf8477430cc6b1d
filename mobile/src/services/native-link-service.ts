import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { LinkService } from './link-service';

export const nativeLinkService: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  get storeUrl() {
    const { ios, android } = Constants.expoConfig ?? {};
    return (Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl) ?? null;
  },
  openSettings: () => Linking.openSettings(),
};
