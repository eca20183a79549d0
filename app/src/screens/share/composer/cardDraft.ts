import { create } from 'zustand';
import { persistedStore } from '../../../services/storage/persistedStore';
import type { PresetName } from '../../../theme/cardColours';
import type { FramedPhoto } from '../card/CardPhoto';
import { ALL_ON, type Toggles } from '../content/toggles';
import type { SizeName } from '../layout/sizes';

export type ColourChoice = 'school' | PresetName;

interface CardDraft {
  size: SizeName;
  background: ColourChoice;
  toggles: Toggles;
}

/** The choices that carry over to the next card. */
export const useCardDraft = persistedStore<CardDraft>({
  name: 'share-card',
  version: 1,
  initial: { size: 'post', background: 'school', toggles: ALL_ON },
});

/** Kept only while the app runs: a picker lends its file, and the app stores nobody's photo. */
export const usePhotoDraft = create<{ photo?: FramedPhoto; inUse: boolean }>(() => ({ inUse: false }));
