import { Dimensions } from 'react-native';

import type { TextSizeService } from './text-size-service';

export const nativeTextSizeService: TextSizeService = {
  getFontScale: () => Dimensions.get('window').fontScale,
  onChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
