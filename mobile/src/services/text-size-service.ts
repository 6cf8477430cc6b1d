/** The phone's text size setting. */
export interface TextSizeService {
  /** Returns the factor by which the setting enlarges text: 1 at the default size. */
  getFontScale: () => number;
  /** Returns the unsubscribe function. */
  onChange: (listener: () => void) => () => void;
}
