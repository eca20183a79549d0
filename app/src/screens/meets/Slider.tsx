import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../theme';
import type { SliderProps } from './sliderProps';

export function Slider({ label, valueText, min, max, step, value, onChange }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accentText}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accentText}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
