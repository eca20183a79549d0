import type { Measure } from '@tfr/rules';
import type { KeyedMark } from '@tfr/rules/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '../../../../components';
import { isInTrouble } from '../../../../services/outbox/model';
import { spacing, useTheme, type TintName } from '../../../../theme';
import type { Line } from '../desk/entrySheet';
import { spelledOut } from '../wording';

export const STATE_LOOKS = {
  saved: { icon: 'checkmark-circle', tint: 'success' },
  waiting: { icon: 'cloud-upload-outline', tint: 'warning' },
  typing: { icon: 'create-outline', tint: 'info' },
  stopped: { icon: 'alert-circle', tint: 'error' },
} as const satisfies Record<string, { icon: IconName; tint: TintName }>;

interface LineStateProps {
  line: Line;
  measure: Measure;
  reading: KeyedMark | undefined;
  isCurrent: boolean;
  /** Other text on the line is not saved. */
  hasText: boolean;
}

/** How the keys read while they are typed, and afterwards whether the server has the row. */
export function LineState({ line, measure, reading, isCurrent, hasText }: LineStateProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme().colors;
  const sent = line.unsent ? (isInTrouble(line.unsent) ? 'stopped' : 'waiting') : line.result && 'saved';
  const state = reading || hasText ? 'typing' : sent;
  // It keeps its height, so that the first key moves nothing.
  if (!state) return <View style={styles.state} />;

  const color = tints[STATE_LOOKS[state].tint].text;
  const mark = reading?.kind === 'read' && spelledOut(reading.markText, measure, t);
  return (
    <View style={styles.state}>
      <Icon name={STATE_LOOKS[state].icon} size={14} color={color} />
      <Text variant="caption" weight={600} tabular style={[styles.words, { color }]}>
        {mark
          ? t(isCurrent ? 'entry.mark.reads' : 'entry.mark.readsUnsaved', { mark })
          : t(`entry.state.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  words: { flexShrink: 1 },
});
