import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components';
import { spacing } from '../../../../theme';
import type { Action } from '../ActionSheet';

export function Toolbar({ actions }: { actions: Action[] }): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Chip key={label} label={label} icon={icon} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
