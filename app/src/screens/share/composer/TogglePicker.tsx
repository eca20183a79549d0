import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { atTextSize, Icon, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import type { CardContent } from '../content/cardContent';
import { TOGGLE_NAMES, toggleApplies } from '../content/toggles';
import { useCardDraft } from './cardDraft';

/** `content` is the card with everything on. A toggle that would change nothing on it is disabled. */
export function TogglePicker({ content }: { content: CardContent }): ReactElement {
  const { t } = useTranslation();
  const toggles = useCardDraft((draft) => draft.toggles);
  return (
    <View role="group" aria-label={t('share.toggles')} style={styles.toggles}>
      {TOGGLE_NAMES.map((name, index) => {
        const applies = toggleApplies(content, name);
        const on = applies && toggles[name];
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={on}
            disabled={!applies}
            onPress={() => useCardDraft.setState({ toggles: { ...toggles, [name]: !on } })}
            style={[styles.toggle, index % 3 === 0 && styles.firstColumn]}
          >
            <Icon name={on ? 'checkbox' : 'square-outline'} size={22} tone={on ? 'accentText' : 'muted'} />
            <Text weight={500}>{t(`share.toggle.${name}`)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: '30.5%',
    paddingRight: atTextSize(6),
  },
  // It holds the longest name, and must fit it on the narrowest phone.
  firstColumn: { minWidth: '38.9%' },
});
