import type { TextSizeService } from '@liftgate/mobile/src/services/text-size-service';

declare global {
  /** Changes the scale that the app's layouts read. It does not enlarge the text itself. */
  var setFontScale: (fontScale: number) => void;
}

/** A browser has no text size setting for the app to read, so Playwright sets one through a global. */
export function createPreviewTextSizeService(): TextSizeService {
  const listeners = new Set<() => void>();
  let currentScale = 1;

  globalThis.setFontScale = (fontScale) => {
    currentScale = fontScale;
    listeners.forEach((listener) => listener());
  };

  return {
    getFontScale: () => currentScale,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
