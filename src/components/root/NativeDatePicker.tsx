import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ThemeNameContext } from '@/hooks/ui/useThemeColors';
import type { DatePickerProps } from '@/services/datePicker';

/** Android's picker is a system dialog. It is opened once: a second call would reset the selection. */
function AndroidDatePicker({ onConfirm, onCancel, ...options }: DatePickerProps): null {
  const confirmDate = useEffectEvent(onConfirm);
  const cancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() => {
    const { mode, value, minimumDate, maximumDate } = options;
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancel(),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...options
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const themeName = use(ThemeNameContext);
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        {...options}
        display="spinner"
        locale="en-GB"
        themeVariant={themeName}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
