import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { format } from '@/copy/format';
import { asUtc } from '@/domain/dates';
import { useColors } from '@/theme/colors';
import { Button } from './Button';
import type { PickerProps } from './pickerProps';

/** The system's date or time picker. It works in UTC: see `asUtc`. */
export function Picker(props: PickerProps): ReactElement {
  const { mode, label, value, earliest, latest, onChange } = props;
  const colors = useColors();
  const options = {
    mode,
    value: mode === 'date' ? asUtc(value) : asUtc('2001-01-01', value),
    minimumDate: earliest ? asUtc(earliest, '00:00') : undefined,
    maximumDate: latest ? asUtc(value > latest ? value : latest, '23:59') : undefined,
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date): void => {
      const iso = picked.toISOString();
      onChange(mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.accent}
      />
    );
  }
  const text = format[mode](value);
  return (
    <Button
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open(options)}
    />
  );
}
