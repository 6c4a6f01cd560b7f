import { spellDate, wallClock } from '@field-guide/core';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { Button } from '~/components/ui/Button';

import { Field, type FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  /** A clock reading with no zone: `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` with `withTime`. */
  value: string;
  withTime?: boolean;
  onChange: (value: string) => void;
}

export function DateTimeField({ value, withTime, onChange, ...field }: DateTimeFieldProps) {
  // The picker runs in UTC, so that the device's own zone cannot shift the reading.
  const picker = {
    value: new Date(withTime ? `${value}:00Z` : `${value}T12:00:00Z`),
    timeZoneName: 'UTC',
    onChange({ type }: DateTimePickerEvent, date?: Date) {
      if (type === 'set' && date) onChange(date.toISOString().slice(0, value.length));
    },
  };
  const open = (mode: 'date' | 'time') => DateTimePickerAndroid.open({ ...picker, mode });
  return (
    <Field {...field}>
      <View className="flex-row flex-wrap gap-2">
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            mode={withTime ? 'datetime' : 'date'}
            accessibilityLabel={field.label}
          />
        ) : (
          <>
            <Button
              icon="calendar-outline"
              label={spellDate(value.slice(0, 10))}
              onPress={() => open('date')}
            />
            {withTime && (
              <Button
                icon="time-outline"
                label={wallClock(picker.value, 'UTC').format('h:mm A')}
                onPress={() => open('time')}
              />
            )}
          </>
        )}
      </View>
    </Field>
  );
}
