import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Segmented, useBottomClearance } from '../../../components';
import { column, spacing, useTheme } from '../../../theme';
import { photoPalette, presetPalettes, schoolPalette } from '../../../theme/cardColours';
import { sentence } from '../../../utils/wording';
import type { CardContent } from '../content/cardContent';
import { withToggles } from '../content/toggles';
import { CARD_SIZES, SIZE_NAMES } from '../layout/sizes';
import { BackgroundPicker } from './BackgroundPicker';
import { useCardDraft, usePhotoDraft } from './cardDraft';
import { CardPreview } from './CardPreview';
import { OutcomeNotice } from './OutcomeNotice';
import { PhotoTools } from './PhotoTools';
import { TogglePicker } from './TogglePicker';
import { useCardActions } from './useCardActions';

const SIZE_ICONS = {
  story: 'phone-portrait-outline',
  post: 'tablet-portrait-outline',
  square: 'square-outline',
} as const;

/** The preview and its controls. `content` is the card with everything on. */
export function Composer({ content }: { content: CardContent }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const isWide = window.width > window.height;
  const bottom = useBottomClearance();

  const draft = useCardDraft();
  const photo = usePhotoDraft((state) => (state.inUse ? state.photo : undefined));
  const size = CARD_SIZES[draft.size];
  const shown = useMemo(() => withToggles(content, draft.toggles), [content, draft.toggles]);
  const { schoolColour = presetPalettes.infield.track } = content;
  const palettes = useMemo(
    () => ({ school: schoolPalette(schoolColour), ...presetPalettes }),
    [schoolColour],
  );

  const card = useRef<View>(null);
  const fileTitle = sentence(shown.lead, shown.title, shown.ribbon, draft.size);
  const actions = useCardActions(card, size, fileTitle);

  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      <View style={styles.stage}>
        <CardPreview
          ref={card}
          content={shown}
          size={size}
          palette={photo ? photoPalette : palettes[draft.background]}
          photo={photo}
        />
        {photo && <PhotoTools area={size.photoArea} onChoosePhoto={actions.choosePhoto} />}
        {actions.outcome && <OutcomeNotice outcome={actions.outcome} onDone={actions.forgetOutcome} />}
      </View>

      <View
        style={[
          isWide ? styles.sidePanel : styles.bottomPanel,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: Math.max(bottom, spacing.md),
          },
        ]}
      >
        <ScrollView contentContainerStyle={[column, styles.choices]}>
          <Segmented
            label={t('share.sizes')}
            options={SIZE_NAMES.map((value) => ({
              value,
              label: t(`share.size.${value}`),
              icon: SIZE_ICONS[value],
            }))}
            value={draft.size}
            onChange={(name) => useCardDraft.setState({ size: name })}
          />
          <BackgroundPicker palettes={palettes} onChoosePhoto={actions.choosePhoto} />
          <TogglePicker content={content} />
        </ScrollView>
        <View style={[column, styles.actions]}>
          <Button
            label={t('common.save')}
            icon="download-outline"
            variant="secondary"
            busy={actions.busy === 'save'}
            onPress={actions.save}
            style={styles.fill}
          />
          <Button
            label={t('common.share')}
            icon="share-outline"
            busy={actions.busy === 'share'}
            onPress={actions.share}
            style={styles.fill}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stage: { flex: 1, padding: spacing.md },
  bottomPanel: { maxHeight: '56%', borderTopWidth: 1 },
  sidePanel: { width: 380, maxWidth: '56%', borderLeftWidth: 1 },
  choices: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
