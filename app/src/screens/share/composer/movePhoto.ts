import type { PixelSize } from '../../../services/device/captureView';
import { keptCovering, reframed, type Framing } from '../card/photoFraming';
import { usePhotoDraft } from './cardDraft';

/** Moves or zooms the photo from where this size of card shows it. */
export function movePhoto(change: Partial<Framing>, area: PixelSize): void {
  usePhotoDraft.setState(({ photo }) => {
    if (!photo) return {};
    const shown = keptCovering(photo.framing, photo, area);
    return { photo: { ...photo, framing: keptCovering(reframed(shown, change), photo, area) } };
  });
}
