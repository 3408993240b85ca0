import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate, toLocalInstant, toTimeOfDay } from '@/domain/calendar';
import { useServices } from '@/services/ServicesContext';
import type { TimeOfDay } from '@/types/records';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** Where the picker opens while the field is empty. */
const INITIAL_TIME = '15:00';

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay | null;
  onChange: (time: TimeOfDay) => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
  placeholder?: string;
}

export function TimeField({
  value,
  onChange,
  placeholder,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { DatePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(instant: Date): void {
    setIsOpen(false);
    onChange(toTimeOfDay(instant));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        placeholder={placeholder ?? t('field.chooseTime')}
        valueText={value}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="time"
          title={fieldProps.label}
          value={toLocalInstant(toCalendarDate(clock.now()), value ?? INITIAL_TIME)}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
