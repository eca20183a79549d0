import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, Screen, SubTabs } from '../../components';
import { useMeet } from '../../hooks/useMeet';
import type { ScreenPropsOf } from '../../navigation/types';
import { CARD_FONTS } from './card/cardFonts';
import { useCardDraft } from './composer/cardDraft';
import { Composer } from './composer/Composer';
import { cardsFor } from './content/cardsFor';
import { CARD_SIZES } from './layout/sizes';

const KIND_ICONS = {
  result: 'stopwatch-outline',
  podium: 'podium-outline',
  team: 'people-outline',
  standings: 'list-outline',
  mvp: 'star-outline',
} as const;

export function ShareScreen({ route: { params }, navigation }: ScreenPropsOf<'Share'>): ReactElement {
  const { t } = useTranslation();
  const { snapshot, error, refetch } = useMeet(params.meetId);
  const [fontsLoaded, fontError] = useFonts(CARD_FONTS);
  const [draftLoaded, setDraftLoaded] = useState(false);
  useEffect(() => void useCardDraft.loaded().then(() => setDraftLoaded(true)), []);

  const size = CARD_SIZES[useCardDraft((draft) => draft.size)];
  const cards = useMemo(
    () => (snapshot ? cardsFor({ view: snapshot, request: params, t }, size) : []),
    [snapshot, params, size, t],
  );
  const content = cards.find(({ kind }) => kind === params.card);

  function body(): ReactElement {
    // In any other font, the card's text would not fit.
    if (fontError) return <ErrorState onRetry={() => navigation.replace('Share', params)} />;
    if (!snapshot && error) return <ErrorState error={error} onRetry={refetch} />;
    if (!snapshot || !fontsLoaded || !draftLoaded) return <LoadingState />;
    if (content) return <Composer content={content} />;
    return (
      <EmptyState
        icon="image-outline"
        title={t('share.nothingTitle')}
        message={t('share.nothingHint')}
        action={{ label: t('share.backToMeet'), onPress: () => navigation.goBack() }}
      />
    );
  }

  const hasOtherCards = cards.some((card) => card !== content);
  return (
    <Screen
      title={t('share.title')}
      headerExtension={
        hasOtherCards && (
          <SubTabs
            label={t('share.cards')}
            options={cards.map(({ kind }) => ({
              value: kind,
              label: t(`share.kind.${kind}`),
              icon: KIND_ICONS[kind],
            }))}
            value={params.card}
            onChange={(card) => navigation.setParams({ card })}
          />
        )
      }
    >
      {body()}
    </Screen>
  );
}
