export interface ClockPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, as the venue's calendar or clock shows it. */
  value: string;
  onChange: (value: string) => void;
}
