/** Props of the date and time picker, which is mounted only while it is open. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  onConfirm(date: Date): void;
  onCancel(): void;
}
