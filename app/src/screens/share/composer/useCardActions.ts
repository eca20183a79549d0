import { useCallback, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureView, type PixelSize } from '../../../services/device/captureView';
import type { OutgoingFile } from '../../../services/device/outgoingFile';
import { pickPhoto } from '../../../services/device/pickPhoto';
import { saveImage } from '../../../services/device/saveImage';
import { shareFile } from '../../../services/device/shareFile';
import { logger } from '../../../utils/logger';
import { WHOLE_PHOTO } from '../card/photoFraming';
import { usePhotoDraft } from './cardDraft';

export type Outcome = 'saved' | 'downloaded' | 'saveDenied' | 'libraryDenied' | 'photoUnreadable' | 'failed';
type Action = 'save' | 'share';

export interface CardActions {
  busy: Action | undefined;
  /** How the last action ended, if there is anything to say. */
  outcome: Outcome | undefined;
  save: () => void;
  share: () => void;
  choosePhoto: () => void;
  forgetOutcome: () => void;
}

const DELIVERIES: Record<Action, (image: OutgoingFile) => Promise<Outcome | undefined>> = {
  save: (image) => saveImage(image).then((end) => (end === 'denied' ? 'saveDenied' : end)),
  share: (image) => shareFile(image).then((end) => (end === 'offered' ? undefined : end)),
};

export function useCardActions(
  card: RefObject<View | null>,
  { width, height }: PixelSize,
  title: string,
): CardActions {
  const [busy, setBusy] = useState<Action>();
  const [outcome, setOutcome] = useState<Outcome>();
  // State would let a second tap through before the next render.
  const running = useRef(false);

  async function deliver(action: Action): Promise<void> {
    if (running.current || !card.current) return;
    running.current = true;
    setBusy(action);
    setOutcome(undefined);
    try {
      const content = await captureView(card.current, { width, height });
      setOutcome(await DELIVERIES[action]({ title, extension: 'png', mimeType: 'image/png', content }));
    } catch (error) {
      logger.error('The card was not made', error);
      setOutcome('failed');
    }
    running.current = false;
    setBusy(undefined);
  }

  async function choosePhoto(): Promise<void> {
    setOutcome(undefined);
    const photo = await pickPhoto().catch((error: unknown) => {
      logger.warn('The photo was not opened', error);
      return 'unreadable' as const;
    });
    if (photo === 'denied') setOutcome('libraryDenied');
    else if (photo === 'unreadable') setOutcome('photoUnreadable');
    else if (photo !== 'cancelled')
      usePhotoDraft.setState({ photo: { ...photo, framing: WHOLE_PHOTO }, inUse: true });
  }

  return {
    busy,
    outcome,
    save: () => void deliver('save'),
    share: () => void deliver('share'),
    choosePhoto: () => void choosePhoto(),
    forgetOutcome: useCallback(() => setOutcome(undefined), []),
  };
}
