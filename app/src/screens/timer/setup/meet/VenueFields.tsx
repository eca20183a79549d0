import zoneAt from '@photostructure/tz-lookup';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChipRow, Notice } from '../../../../components';
import { locate, type LocationAnswer } from '../../../../services/device/location';
import { TextInput } from '../../form';
import { formatCoordinates, readCoordinates } from './coordinates';
import type { ParsedMeet, TypedMeet } from './meetForm';

// The look-up can be wrong within a few miles of a zone's border, so the neighbours are one tap away.
const US_ZONES = {
  eastern: 'America/New_York',
  central: 'America/Chicago',
  mountain: 'America/Denver',
  pacific: 'America/Los_Angeles',
} as const;

export function VenueFields({ form }: { form: UseFormReturn<TypedMeet, unknown, ParsedMeet> }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, formState } = form;
  const timeZone = useWatch({ control, name: 'timeZone' });
  const [search, setSearch] = useState<LocationAnswer['status'] | 'searching'>();
  const [zoneChosen, setZoneChosen] = useState(false);
  const asTyped = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function followPosition(text: string): void {
    const position = readCoordinates(text);
    if (position && !zoneChosen) setValue('timeZone', zoneAt(position.lat, position.lng), asTyped);
  }

  async function fillFromDevice(): Promise<void> {
    setSearch('searching');
    const answer = await locate();
    setSearch(answer.status);
    if (answer.status !== 'found') return;
    const text = formatCoordinates(answer.position);
    setValue('position', text, asTyped);
    followPosition(text);
  }

  return (
    <Card>
      <TextInput control={control} name="venue" label={t('setup.meet.venue')} autoCapitalize="words" />
      <TextInput
        control={control}
        name="position"
        label={t('setup.meet.position')}
        hint={t('setup.meet.positionHint')}
        autoCapitalize="none"
        onChangeText={followPosition}
      />
      <Button
        variant="secondary"
        icon="locate-outline"
        label={t('setup.meet.useLocation')}
        busy={search === 'searching'}
        onPress={() => void fillFromDevice()}
      />
      {search && search !== 'searching' && search !== 'found' && (
        <Notice tint="warning" message={t(`setup.meet.location.${search}`)} />
      )}
      <TextInput
        control={control}
        name="timeZone"
        label={t('setup.meet.timeZone')}
        hint={t('setup.meet.timeZoneHint')}
        autoCapitalize="none"
        onChangeText={() => setZoneChosen(true)}
      />
      {timeZone.startsWith('America/') && (
        <ChipRow
          wrap
          label={t('setup.meet.usZones')}
          options={(Object.keys(US_ZONES) as (keyof typeof US_ZONES)[]).map((zone) => ({
            value: US_ZONES[zone] as string,
            label: t(`setup.meet.zones.${zone}`),
          }))}
          value={timeZone}
          onChange={(zone) => {
            setZoneChosen(true);
            setValue('timeZone', zone, asTyped);
          }}
        />
      )}
    </Card>
  );
}
