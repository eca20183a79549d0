import { meetFields } from '@tfr/contract';
import { SCORING_PRESET_NAMES } from '@tfr/rules/programme';
import { z } from 'zod';
import { i18n } from '../../../../i18n';
import { readCoordinates } from './coordinates';

export const meetForm = meetFields
  .pick({
    name: true,
    level: true,
    venue: true,
    timeZone: true,
    startDate: true,
    endDate: true,
    xcTieBreak: true,
  })
  .extend({
    position: z.string().transform((text, context) => {
      const position = readCoordinates(text);
      if (!position) context.addIssue(i18n.t('setup.meet.positionUnread'));
      return position ?? z.NEVER;
    }),
    preset: z.enum(SCORING_PRESET_NAMES),
  });

export type TypedMeet = z.input<typeof meetForm>;
export type ParsedMeet = z.output<typeof meetForm>;
