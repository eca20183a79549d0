export interface SliderProps {
  label: string;
  /** The value with its unit, for a screen reader. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  value: number;
  onChange: (value: number) => void;
}
