import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { radius, useTheme } from '../../../theme';
import type { CardPalette } from '../../../theme/cardColours';
import { useCardDraft, usePhotoDraft, type ColourChoice } from './cardDraft';

interface BackgroundPickerProps {
  palettes: Record<ColourChoice, CardPalette>;
  onChoosePhoto: () => void;
}

export function BackgroundPicker({ palettes, onChoosePhoto }: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const background = useCardDraft((draft) => draft.background);
  const hasPhoto = usePhotoDraft(({ photo }) => !!photo);
  const photoInUse = usePhotoDraft(({ inUse }) => inUse);

  function chooseColour(choice: ColourChoice): void {
    useCardDraft.setState({ background: choice });
    usePhotoDraft.setState({ inUse: false });
  }

  return (
    <View role="radiogroup" aria-label={t('share.backgrounds')} style={styles.swatches}>
      {(Object.keys(palettes) as ColourChoice[]).map((choice) => (
        <Swatch
          key={choice}
          label={t(`share.background.${choice}`)}
          selected={!photoInUse && choice === background}
          fill={palettes[choice].ground}
          onPress={() => chooseColour(choice)}
        >
          <View
            style={[
              styles.bend,
              { backgroundColor: palettes[choice].track, borderColor: palettes[choice].accent },
            ]}
          />
          {choice === 'school' && (
            <View style={styles.schoolSign}>
              <Icon name="school" size={14} color={palettes.school.ink} />
            </View>
          )}
        </Swatch>
      ))}
      <Swatch
        label={t('share.background.photo')}
        selected={photoInUse}
        fill={colors.sunken}
        onPress={hasPhoto && !photoInUse ? () => usePhotoDraft.setState({ inUse: true }) : onChoosePhoto}
      >
        <Icon name="image-outline" size={20} tone="text" />
      </Swatch>
    </View>
  );
}

interface SwatchProps {
  label: string;
  selected: boolean;
  fill: string;
  onPress: () => void;
  children: ReactNode;
}

function Swatch({ label, selected, fill, onPress, children }: SwatchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.ring, { borderColor: selected ? colors.accentText : 'transparent' }]}
    >
      <View style={[styles.swatch, { backgroundColor: fill, borderColor: colors.markEdge }]}>{children}</View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -6 },
  schoolSign: { position: 'absolute', right: 2, bottom: 1 },
  ring: { ...centred, borderWidth: 2, borderRadius: radius.md },
  swatch: { ...centred, width: 36, height: 36, borderRadius: radius.sm, borderWidth: 1, overflow: 'hidden' },
  bend: {
    position: 'absolute',
    left: -48,
    top: -68,
    width: 90,
    height: 90,
    borderRadius: 45,
    borderWidth: 2,
  },
});
