import { METRES_PER_MILE } from '@tfr/rules';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, ChipRow, Segmented, Sheet, SideScroll } from '../../../../components';
import { spacing } from '../../../../theme';
import { splitName } from '../../../cross-country/raceWording';
import { splitPoints } from '../desk/chute';
import type { EntrySheet } from '../desk/entrySheet';
import { KeypadField } from '../KeypadField';

const MILES_PER_KM = 1000 / METRES_PER_MILE;

interface ChutePointsProps {
  sheet: EntrySheet;
  /** Empty at the finish. */
  mile: string;
  bibsOnly: boolean;
  onChange: (fields: { mile: string } | { bibsOnly: string }) => void;
}

/** Where on the course the timer is recording. */
export const ChutePoints = memo(function ChutePoints({
  sheet,
  mile,
  bibsOnly,
  onChange,
}: ChutePointsProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const points = splitPoints(sheet, mile ? [Number(mile)] : []);
  const options = [
    { value: '', label: t('entry.chute.finish') },
    ...points.map((point) => ({ value: String(point), label: splitName(point, t) })),
  ];
  return (
    <>
      <SideScroll style={styles.chips}>
        <ChipRow
          wrap
          label={t('entry.chute.point')}
          options={options}
          value={mile}
          onChange={(value) => onChange({ mile: value })}
        />
        <Chip
          label={t('entry.chute.bibsOnly')}
          icon={bibsOnly ? 'checkbox' : 'square-outline'}
          selected={bibsOnly && !mile}
          disabled={!!mile}
          onPress={() => onChange({ bibsOnly: bibsOnly ? '' : 'yes' })}
        />
        <Chip icon="add" label={t('entry.chute.addPoint')} onPress={() => setAdding(true)} />
      </SideScroll>
      {isAdding && (
        <NewPointSheet
          courseMiles={sheet.event.distanceMiles ?? Infinity}
          onClose={() => setAdding(false)}
          onAdd={(point) => onChange({ mile: String(point) })}
        />
      )}
    </>
  );
});

interface NewPointSheetProps {
  courseMiles: number;
  onAdd: (mile: number) => void;
  onClose: () => void;
}

function NewPointSheet({ courseMiles, onAdd, onClose }: NewPointSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [milesPerUnit, setUnit] = useState(MILES_PER_KM);
  const mile = Number((Number(text.replace(',', '.')) * milesPerUnit).toFixed(3));
  const isOnCourse = mile > 0 && mile < courseMiles;
  const add = (): void => {
    if (!isOnCourse) return;
    onAdd(mile);
    onClose();
  };
  const units = [
    { value: MILES_PER_KM, label: t('entry.chute.kilometres') },
    { value: 1, label: t('entry.chute.miles') },
  ];
  return (
    <Sheet
      visible
      title={t('entry.chute.addPoint')}
      onClose={onClose}
      footer={<Button label={t('entry.chute.addThePoint')} disabled={!isOnCourse} onPress={add} />}
    >
      <Segmented label={t('entry.chute.pointUnit')} options={units} value={milesPerUnit} onChange={setUnit} />
      <KeypadField
        label={t('entry.chute.pointDistance')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        error={text && !isOnCourse ? t('entry.chute.pointUnreadable') : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm } });
