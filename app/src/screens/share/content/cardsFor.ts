import type { ShareCardKind } from '../../../navigation/types';
import type { CardSize } from '../layout/sizes';
import type { CardContent, CardSource } from './cardContent';
import { mvpCard } from './mvpCard';
import { podiumCard } from './podiumCard';
import { resultCard } from './resultCard';
import { standingsCard, teamCard } from './teamCards';

const MAKERS: Record<ShareCardKind, (source: CardSource, size: CardSize) => CardContent | undefined> = {
  result: resultCard,
  podium: podiumCard,
  team: teamCard,
  standings: standingsCard,
  mvp: mvpCard,
};

const FROM_EVENT: ShareCardKind[] = ['result', 'podium', 'team', 'standings'];
const FROM_SCORES: ShareCardKind[] = ['team', 'standings', 'mvp'];

/** Every card that fits where the composer was opened, and that has something to say. */
export const cardsFor = (source: CardSource, size: CardSize): CardContent[] =>
  (source.request.eventId ? FROM_EVENT : FROM_SCORES).flatMap((kind) => MAKERS[kind](source, size) ?? []);
