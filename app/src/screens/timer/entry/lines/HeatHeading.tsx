import { formatWind } from '@tfr/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../../components';
import { TOUCH_TARGET } from '../../../../theme';
import { useTextWidth } from '../../form';
import { useDesk, useDraft } from '../desk/context';
import { setHeatWind } from '../desk/wind';
import { windSlot } from '../desk/slots';
import { WindField } from '../WindField';

interface HeatHeadingProps {
  heat: number | undefined;
  title: string;
  /** The heat's stored reading. */
  wind: number | undefined;
  takesWind: boolean;
  isOfficial: boolean;
}

export const HeatHeading = memo(function HeatHeading(props: HeatHeadingProps): ReactElement {
  const { heat, title, wind, takesWind, isOfficial } = props;
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const slot = windSlot(heat);
  const typed = useDraft(slot)?.text;
  const width = useTextWidth(80) + TOUCH_TARGET;
  if (!takesWind) return <SectionHeading title={title} />;

  const saved = wind === undefined ? '' : formatWind(wind);
  if (isOfficial && typed === undefined) {
    return <SectionHeading title={title} detail={saved && t('entry.wind.reading', { wind: saved })} />;
  }

  const commit = (): void => setHeatWind(desk, heat);
  const toFirstLine = (): void => {
    const first = desk.sheet.lines.find(({ row }) => row.heat === heat);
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
      containerStyle={{ width }}
    />
  );
  return <SectionHeading title={title} action={field} />;
});
