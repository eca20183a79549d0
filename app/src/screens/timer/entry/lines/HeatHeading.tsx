import { formatWind } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionHeading } from '../../../../components';
import { useDesk, useDraft } from '../desk/context';
import { setHeatWind, windIsPerHeat } from '../desk/wind';
import type { EntrySheet } from '../desk/entrySheet';
import { windSlot } from '../desk/slots';
import { WindField } from '../WindField';

interface HeatHeadingProps {
  heat: number | undefined;
  sheet: EntrySheet;
}

export function HeatHeading({ heat, sheet }: HeatHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const slot = windSlot(heat);
  const typed = useDraft(slot)?.text;
  const { event, rows, lines } = sheet;
  const unnumbered = t(lines.some(({ row }) => row.heat) ? 'entry.noHeat' : 'entry.results');
  const title = heat ? t(event.kind === 'field' ? 'entry.flight' : 'entry.heat', { heat }) : unnumbered;
  if (!windIsPerHeat(event)) return <SectionHeading title={title} />;

  const wind = rows.find((row) => row.heat === heat && row.wind !== undefined)?.wind;
  const saved = wind === undefined ? '' : formatWind(wind);
  if (event.status === 'official' && typed === undefined) {
    return <SectionHeading title={title} detail={saved && t('entry.wind.reading', { wind: saved })} />;
  }

  const commit = (): void => setHeatWind(desk, heat);
  const toFirstLine = (): void => {
    const first = lines.find(({ row }) => row.heat === heat);
    if (first) cursor.moveTo(first.key);
  };
  const field = (
    <WindField
      hideLabel
      label={t('entry.wind.ofHeat', { heat: title })}
      value={typed ?? saved}
      onChangeText={(text) => desk.keep(slot, { fields: { text }, line: slot })}
      onSigned={commit}
      onBlur={commit}
      onSubmitEditing={() => {
        commit();
        toFirstLine();
      }}
      containerStyle={styles.wind}
    />
  );
  return <SectionHeading title={title} action={field} />;
}

const styles = StyleSheet.create({ wind: { width: '38%', maxWidth: 184 } });
