import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { toCalendarDate, toLocalInstant, toTimeOfDay } from '@/domain/calendar';
import type { DatePickerProps } from '@/services/datePicker';

const FORMATS = {
  date: {
    label: 'Date (YYYY-MM-DD)',
    format: toCalendarDate,
    parse: (text: string) => toLocalInstant(text),
  },
  time: {
    label: 'Time (HH:MM)',
    format: toTimeOfDay,
    parse: (text: string, value: Date) => toLocalInstant(toCalendarDate(value), text),
  },
};

/** Takes the date or time as typed text, where there is no native picker. */
export function TypedDatePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { label, format, parse } = FORMATS[mode];
  const [text, setText] = useState(format(value));
  const [error, setError] = useState<string>();

  function confirmText(): void {
    const date = parse(text.trim(), value);
    if (format(date) === text.trim()) onConfirm(date);
    else setError(`Type it like ${format(value)}.`);
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label="Set" onPress={confirmText} />}
    >
      <TextField
        autoFocus
        isMonospaced
        selectTextOnFocus
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={confirmText}
      />
    </Sheet>
  );
}
