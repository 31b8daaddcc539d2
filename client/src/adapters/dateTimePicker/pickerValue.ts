type PickerMode = 'date' | 'time';

/** The picker is presented while the component is mounted. */
export interface DateTimePickerProps {
  mode: PickerMode;
  /** The name of the field that is being edited. */
  label?: string;
  /** A CalendarDate in mode `date`, and a WallClockTime in mode `time`. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** The native pickers take instants. In UTC no wall-clock value is skipped or repeated by DST. */
export const PICKER_TIMEZONE = 'UTC';

export function convertToPickerDate(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function convertFromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}
