import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components';
import { radius, useTheme } from '../../../theme';
import { TEAM_COLOURS } from '../../../theme/teamColours';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { TextInput } from './TextInput';

const NAMES = Object.keys(TEAM_COLOURS) as (keyof typeof TEAM_COLOURS)[];

export function ColourInput<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed>,
): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, onChange } = useField<string, Typed, Parsed>(props);
  return (
    <FieldFrame label={props.label}>
      <View role="radiogroup" aria-label={props.label} style={styles.swatches}>
        {NAMES.map((name) => {
          const colour = TEAM_COLOURS[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`form.colours.${name}`)}
              aria-checked={colour === value}
              onPress={() => onChange(colour)}
              style={[styles.ring, colour === value && { borderColor: colors.text }]}
            >
              <View style={[styles.swatch, { backgroundColor: colour, borderColor: colors.markEdge }]} />
            </Touchable>
          );
        })}
      </View>
      <TextInput
        {...props}
        label={t('form.colourCode')}
        placeholder={t('form.colourCode')}
        hideLabel
        autoCapitalize="none"
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  swatch: { flex: 1, borderWidth: 1, borderRadius: radius.pill },
});
