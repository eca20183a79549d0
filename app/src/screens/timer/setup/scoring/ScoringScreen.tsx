import { meetFields } from '@tfr/contract';
import { presetOf, SCORING_PRESET_NAMES, SCORING_PRESETS, type ScoringPreset } from '@tfr/rules/programme';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, ChipRow } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { changedFields, FormScreen, NumberInput, SwitchInput, TextInput, useZodForm } from '../../form';
import { meetScreen, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { optionsOf } from '../options';
import { formatTable, presetLabel, readTable } from './pointsTables';
import { TieBreakInput } from './TieBreakInput';

const readRelayTable = (text: string): number[] | null => (text.trim() ? readTable(text) : null);

const scoringForm = meetFields
  .pick({ scorersPerSchool: true, onlyARelayScores: true, xcTieBreak: true })
  .extend({
    scoringPlaces: z.string().transform(readTable).pipe(meetFields.shape.scoringPlaces),
    relayScoringPlaces: z.string().transform(readRelayTable).pipe(meetFields.shape.relayScoringPlaces),
  });

function Scoring({ snapshot }: MeetScreenProps<'Scoring'>): ReactElement {
  const { t } = useTranslation();
  const meet = useAsOpened(snapshot.meet);
  const form = useZodForm(scoringForm, {
    ...meet,
    scoringPlaces: formatTable(meet.scoringPlaces),
    relayScoringPlaces: formatTable(meet.relayScoringPlaces),
  });
  const { control } = form;
  const [table, relayTable] = useWatch({ control, name: ['scoringPlaces', 'relayScoringPlaces'] });
  const edit = useApiMutation('PUT /meets/:id');

  function choose(preset: ScoringPreset | undefined): void {
    if (!preset) return;
    for (const field of ['scoringPlaces', 'relayScoringPlaces'] as const) {
      form.setValue(field, formatTable(SCORING_PRESETS[preset][field]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const tableBox = { control, keyboardType: 'numbers-and-punctuation' } as const;
  return (
    <FormScreen
      title={t('setup.scoring.title')}
      subtitle={meet.name}
      form={form}
      save={(fields, query) => edit.mutateAsync({ id: meet.id, query, body: changedFields(meet, fields) })}
    >
      <Card>
        <ChipRow
          wrap
          label={t('setup.scoring.usualTables')}
          options={optionsOf(SCORING_PRESET_NAMES, (preset) => presetLabel(preset, t))}
          value={presetOf({
            scoringPlaces: readTable(table),
            relayScoringPlaces: readRelayTable(relayTable),
          })}
          onChange={choose}
        />
        <TextInput
          {...tableBox}
          name="scoringPlaces"
          label={t('setup.scoring.points')}
          hint={t('setup.scoring.pointsHint')}
        />
        <TextInput
          {...tableBox}
          name="relayScoringPlaces"
          label={t('setup.scoring.relayPoints')}
          hint={t('setup.scoring.relayPointsHint')}
        />
      </Card>
      <Card>
        <NumberInput
          control={control}
          name="scorersPerSchool"
          label={t('setup.scoring.cap')}
          hint={t('setup.scoring.capHint')}
        />
        <SwitchInput
          control={control}
          name="onlyARelayScores"
          label={t('setup.scoring.onlyARelay')}
          hint={t('setup.scoring.onlyARelayHint')}
        />
      </Card>
      <Card>
        <TieBreakInput control={control} name="xcTieBreak" />
      </Card>
    </FormScreen>
  );
}

export const ScoringScreen = meetScreen(Scoring);
