import type { PixelSize } from '../../../services/device/captureView';
import { keptOnCard, reframed, type Framing } from '../card/photoFraming';
import { usePhotoDraft } from './cardDraft';

/** Moves or zooms the photo from where this size of card shows it. */
export function movePhoto(change: Partial<Framing>, card: PixelSize): void {
  usePhotoDraft.setState(({ photo }) => {
    if (!photo) return {};
    const shown = keptOnCard(photo.framing, photo, card);
    return { photo: { ...photo, framing: keptOnCard(reframed(shown, change), photo, card) } };
  });
}
