import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY, size, spacing, useColors, useScheme } from '@/theme';

import { formatCalendarDate, getToday, toCalendarDate } from './calendarDate';
import { DateFieldFrame, type DateFieldProps } from './DateFieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

/** Opens the system's calendar: a dialog on Android, and inline below the field on iOS. */
export function DateField({ label, value, onChange }: DateFieldProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasInlineCalendar = isExpanded && value !== null;
  const valueText = value === null ? 'No date' : formatCalendarDate(value);
  const pickerProps = {
    value: parseISO(value ?? getToday()),
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };

  function toggleCalendar(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
      return;
    }
    // UIDatePicker always has a selection, and reports no tap on the day that is selected.
    if (value === null) onChange(getToday());
    setIsExpanded(!hasInlineCalendar);
  }

  return (
    <>
      <DateFieldFrame label={label} value={value} onChange={onChange}>
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText}`}
          onPress={toggleCalendar}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Icon icon={Calendar} color="textTertiary" size={18} />
          <Text color={value === null ? 'textTertiary' : 'textPrimary'}>{valueText}</Text>
        </Pressable>
      </DateFieldFrame>
      {hasInlineCalendar && (
        <DateTimePicker
          testID="inline-calendar"
          display="inline"
          accentColor={colors.accent}
          themeVariant={scheme}
          style={styles.calendar}
          {...pickerProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  calendar: { alignSelf: 'center' },
});
