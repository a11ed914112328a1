// Props of the modal date or time picker, which is open for as long as it is mounted.

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** The initial selection. Later changes are ignored. */
  value: Date;
  /** The earliest selectable day. Its time is ignored, and so is the prop in `time` mode. */
  minimumDate?: Date;
  /** The latest selectable day. Its time is ignored, and so is the prop in `time` mode. */
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  is24Hour: boolean;
  /** Receives `value` with its day (`date` mode) or its time (`time` mode) replaced. */
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
