import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ClockPicker } from './ClockPicker';

/** What the platform's own picker is given: inline on iOS, and on Android once its box is pressed. */
async function nativePicker(label: string) {
  // Icons draw once their font has loaded.
  await act(async () => {});
  if (Platform.OS === 'ios') return screen.getByLabelText(label).props;
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}`) }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

/** The wall clock that a picker shows: its value in the zone that it was told to use. */
const shownBy = ({ value, timeZoneName }) => value.toLocaleString('sv-SE', { timeZone: timeZoneName });

it('opens on the day it holds, and gives back the day picked', async () => {
  const onChange = jest.fn();
  render(<ClockPicker mode="date" label="First day" value="2027-03-14" onChange={onChange} />);
  const picker = await nativePicker('First day');
  expect([picker.mode, shownBy(picker).slice(0, 10)]).toEqual(['date', '2027-03-14']);

  picker.onValueChange({}, new Date('2027-12-31T12:00:00Z'));
  expect(onChange.mock.calls).toEqual([['2027-12-31']]);
});

it.each(['00:00', '02:30', '23:59'])("keeps %s as the venue's clock shows it", async (time) => {
  const onChange = jest.fn();
  render(<ClockPicker mode="time" label="Start time" value={time} onChange={onChange} />);
  const picker = await nativePicker('Start time');
  expect([picker.mode, shownBy(picker).slice(11, 16)]).toEqual(['time', time]);
  expect(onChange).not.toHaveBeenCalled();

  picker.onValueChange({}, picker.value);
  expect(onChange.mock.calls).toEqual([[time]]);
});
