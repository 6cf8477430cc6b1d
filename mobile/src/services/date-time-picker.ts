/** The picker is open while it is mounted. Unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'dateTime';
  title: string;
  /** The IANA zone whose wall-clock time the picker shows. */
  timeZone: string;
  valueMs: number;
  minimumMs?: number;
  maximumMs?: number;
  /** Android's time dialog has no bounds, so the caller still validates `valueMs`. */
  onConfirm: (valueMs: number) => void;
  onCancel: () => void;
}
