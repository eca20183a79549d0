import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components';
import { spacing } from '../../../theme';
import type { CardContent } from '../content/cardContent';
import { TOGGLE_NAMES, toggleApplies } from '../content/toggles';
import { useCardDraft } from './cardDraft';

/** `content` is the card with everything on. A toggle that would change nothing on it is disabled. */
export function TogglePicker({ content }: { content: CardContent }): ReactElement {
  const { t } = useTranslation();
  const toggles = useCardDraft((draft) => draft.toggles);
  return (
    <View role="group" aria-label={t('share.toggles')} style={styles.chips}>
      {TOGGLE_NAMES.map((name) => {
        const applies = toggleApplies(content, name);
        const on = applies && toggles[name];
        return (
          <Chip
            key={name}
            label={t(`share.toggle.${name}`)}
            icon={on ? 'checkmark' : 'add'}
            selected={on}
            disabled={!applies}
            onPress={() => useCardDraft.setState({ toggles: { ...toggles, [name]: !on } })}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '30%' },
});
