import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, useTheme } from '../../../theme';
import { formatDays } from '../../../utils/dates';
import type { ClockPickerProps } from './clockPickerProps';
import { PickerBox } from './PickerBox';

// The value is a reading of the venue's wall clock. Held as UTC, the phone's own zone cannot shift it.
const timeZoneName = 'UTC';

export function ClockPicker({ mode, label, value, onChange }: ClockPickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isDate = mode === 'date';
  const picker = {
    mode,
    timeZoneName,
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date): void =>
      onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.compact}
      />
    );
  }
  const text = isDate
    ? formatDays(value, value)
    : picker.value.toLocaleTimeString(undefined, {
        hour: 'numeric',
        minute: '2-digit',
        timeZone: timeZoneName,
      });
  return (
    <PickerBox
      label={label}
      text={text}
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start', minHeight: CONTROL_HEIGHT } });
