import { formatWind } from '@tfr/rules';
import { readKeyedWind } from '@tfr/rules/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable, type TextFieldProps } from '../../../components';
import { KeypadField } from './KeypadField';

interface WindFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** After the sign was switched, which leaves no field to blur. */
  onSigned?: () => void;
}

/** A number pad has no minus, so the sign is a button. */
export function WindField({ value, onChangeText, onSigned, ...field }: WindFieldProps): ReactElement {
  const { t } = useTranslation();
  const wind = readKeyedWind(value);
  const isUnreadable = wind === undefined && /[^\s+-]/.test(value);
  const reading = wind === undefined ? value : formatWind(wind);
  const switchSign = (): void => {
    onChangeText(value.startsWith('-') ? value.slice(1) : `-${value.replace('+', '')}`);
    onSigned?.();
  };
  return (
    <KeypadField
      value={value}
      onChangeText={onChangeText}
      placeholder={t('entry.wind.label')}
      hint={reading === value ? undefined : t('entry.mark.reads', { mark: reading })}
      error={isUnreadable ? t('entry.wind.unreadable') : undefined}
      trailing={
        <Touchable aria-label={t('entry.wind.sign')} onPress={switchSign} style={styles.sign}>
          <Text variant="title" tone="accentText">
            ±
          </Text>
        </Touchable>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({ sign: { alignItems: 'center', justifyContent: 'center' } });
