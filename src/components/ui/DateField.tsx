import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate, toLocalInstant } from '@/domain/calendar';
import { useServices } from '@/services/ServicesContext';
import type { CalendarDate } from '@/types/records';
import { formatDate } from '@/utils/formatDate';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Where the picker opens while `value` is null. Defaults to today. */
  initialDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { DatePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(instant: Date): void {
    setIsOpen(false);
    onChange(toCalendarDate(instant));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        placeholder={t('field.chooseDate')}
        valueText={value ? formatDate(value, 'fullDate') : null}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          title={fieldProps.label}
          value={toLocalInstant(value ?? initialDate ?? toCalendarDate(clock.now()), '12:00')}
          minimumDate={minimumDate ? toLocalInstant(minimumDate) : undefined}
          maximumDate={maximumDate ? toLocalInstant(maximumDate, '23:59') : undefined}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
