import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n';
import { Button, ConfirmDialog, EventStatusBadge, PlaceDisc, Segmented, SwitchRow, TextField } from '.';

jest.mock('./Glyph', () => ({ Glyph: () => null }));

test('a busy button ignores taps', () => {
  const onPress = jest.fn();
  render(<Button label="Publish" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
  expect(onPress).not.toHaveBeenCalled();

  screen.rerender(<Button label="Publish" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a segmented control says which option is chosen', () => {
  const onChange = jest.fn();
  const options = [3, 5].map((value) => ({ value, label: `Top ${value}` }));
  render(<Segmented label="Depth" options={options} value={3} onChange={onChange} />);
  expect(screen.getByRole('radio', { name: 'Top 3' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Top 5', checked: false }));
  expect(onChange).toHaveBeenCalledWith(5);
});

test('a switch row is one control', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Date" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a field’s error takes the place of its hint', () => {
  render(<TextField label="Mark" hint="Such as 10.41" error="Not a time" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Not a time');
  expect(screen.queryByText('Such as 10.41')).toBeNull();
});

test.each(['scheduled', 'in_progress', 'unofficial', 'official'])('only official is Scored: %s', (status) => {
  render(<EventStatusBadge status={status} />);
  expect(screen.queryByText('Scored') !== null).toBe(status === 'official');
});

test.each([
  [{ place: 2, tied: true, medal: true }, 'T2', '#c0c0c0'],
  [{ place: 1 }, '1', undefined],
  [{ place: 4, medal: true }, '4', undefined],
  [{ place: null, medal: true }, '–', undefined],
])('a place shows its number, on a medal only if it has earned one: %j', (props, text, metal) => {
  render(<PlaceDisc {...props} />);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(/"backgroundColor":"(.*?)"/.exec(JSON.stringify(screen.toJSON()))?.[1]).toBe(metal);
});

test('closing a question is a no', () => {
  const answers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<ConfirmDialog visible title="Delete this meet?" confirmLabel="Delete" {...answers} />);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(answers.onCancel).toHaveBeenCalledTimes(1);
  expect(answers.onConfirm).not.toHaveBeenCalled();
});
