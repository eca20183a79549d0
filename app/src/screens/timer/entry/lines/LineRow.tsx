import {
  competitorName,
  findById,
  formatWind,
  measureOf,
  schoolIdOf,
  type MeetEvent,
  type Roster,
} from '@tfr/rules';
import { needsHandPoints } from '@tfr/rules/scoring';
import { dequal } from 'dequal/lite';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { Notice, RowSurface, SchoolMark, Text } from '../../../../components';
import { lineOf } from '../../../../services/outbox/changes';
import { isInTrouble } from '../../../../services/outbox/model';
import { spacing } from '../../../../theme';
import { dotted, pointsText } from '../../../../utils/wording';
import { useTextWidth } from '../../form';
import { useCursorStop, useDesk, useDraft } from '../desk/context';
import { windIsPerHeat } from '../desk/wind';
import type { Line } from '../desk/entrySheet';
import { detailsSlot, pointsSlot } from '../desk/slots';
import { KeypadField } from '../KeypadField';
import { MarkQuestion } from '../MarkQuestion';
import { extrasOf, whoIs } from '../wording';
import { HandPoints } from './HandPoints';
import { LineActions } from './LineActions';
import { LineGroup, LinePlace, LineResult } from './LinePlace';
import { LineState } from './LineState';
import { StopNotice } from './StopNotice';
import { useLineKeys } from './useLineKeys';
import { useMarkTyping } from './useMarkTyping';

interface LineRowProps {
  line: Line;
  event: MeetEvent;
  roster: Roster;
}

// The field holds 21-04.25 whole. With large text it goes under the name.
const MARK_WIDTH = 116;
const NAMES_WIDTH = 88;

const apartFromPlace = ({ result, ...line }: Line): object => ({
  ...line,
  result: result && { ...result, place: !!result.place, teamPlace: 0, splits: 0 },
});

// Each save builds the sheet anew, and changes few of its lines.
const looksTheSame = (a: LineRowProps, b: LineRowProps): boolean =>
  shallow(a.roster, b.roster) &&
  shallow({ ...a.event, version: 0 }, { ...b.event, version: 0 }) &&
  dequal(apartFromPlace(a.line), apartFromPlace(b.line));

export function LineRow(props: LineRowProps): ReactElement {
  return (
    <LineResult value={props.line.result}>
      <LineBody {...props} />
    </LineResult>
  );
}

const LineBody = memo(function LineBody({ line, event, roster }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const { cursor } = useDesk();
  const { key, row, result, unsent } = line;

  const typing = useMarkTyping(line);
  const input = useCursorStop(key);
  const hasUnsavedDetails = !!useDraft(detailsSlot(key));
  const hasUnsavedPoints = !!useDraft(pointsSlot(key));
  // Text that another device's Publish overtook stays editable, so that it can be sent or cleared.
  const isOpen = event.status !== 'official' || !!typing.reading || hasUnsavedDetails || hasUnsavedPoints;
  const isCurrent = useStore(cursor.store, (state) => state.line === key) && isOpen;
  const [name, measure] = [competitorName(row, roster), measureOf(event)];
  const asksPoints = event.kind === 'multi_part' && needsHandPoints(event);

  const { finish, moveOn, onKeyPress } = useLineKeys(key, typing, asksPoints);
  const showsPoints = isOpen && ((asksPoints && result?.status === 'ok') || hasUnsavedPoints);

  const [markWidth, namesWidth] = [useTextWidth(MARK_WIDTH), useTextWidth(NAMES_WIDTH)];
  const lane = measure === 'time' ? row.lane : undefined;
  const detail = dotted(!!lane && t('entry.lane', { lane }), whoIs(row, roster, t, !!lane));
  const extras = dotted(
    result?.placeTyped && event.kind !== 'xc' && t('entry.line.placeTyped'),
    row.wind !== undefined &&
      !windIsPerHeat(event) &&
      t('entry.wind.reading', { wind: formatWind(row.wind) }),
    event.kind === 'multi_part' &&
      !showsPoints &&
      typeof result?.multiPoints === 'number' &&
      pointsText(result.multiPoints, t),
    ...extrasOf(row, roster, t),
  );
  const stopped =
    unsent?.changes[0] && isInTrouble(unsent) && lineOf(unsent.changes[0]) === key ? unsent : undefined;
  const problem = typing.problem ?? (stopped ? undefined : line.placeProblem);

  return (
    <RowSurface highlighted={isCurrent} style={styles.surface}>
      <LineGroup name={name} detail={detail}>
        <View style={styles.line}>
          <LinePlace />
          <SchoolMark colour={findById(roster.schools, schoolIdOf(row, roster))?.colour ?? ''} shape="bar" />
          <View style={styles.namesAndMark}>
            <View style={[styles.names, { flexBasis: namesWidth }]}>
              <Text variant="label">{name}</Text>
              {!!detail && (
                <Text variant="caption" tone="secondary">
                  {detail}
                </Text>
              )}
              <LineState
                line={line}
                measure={measure}
                reading={typing.reading}
                isCurrent={isCurrent}
                hasText={hasUnsavedDetails || hasUnsavedPoints}
              />
            </View>
            {isOpen ? (
              <KeypadField
                ref={input}
                hideLabel
                label={t('entry.mark.label', { name })}
                placeholder={t(`entry.mark.${measure}`)}
                value={typing.text}
                onChangeText={typing.type}
                // A phone's keyboard would cover the line's buttons.
                onFocus={() => cursor.arriveAt(key, Platform.OS !== 'web')}
                onBlur={() => typing.commit()}
                onSubmitEditing={() => finish()}
                onKeyPress={onKeyPress}
                containerStyle={[styles.mark, { minWidth: markWidth }]}
                style={styles.digits}
              />
            ) : (
              <Text variant="figure">{result?.markText}</Text>
            )}
          </View>
        </View>
        {!!extras && (
          <Text variant="caption" tone="secondary" tabular style={styles.extras}>
            {extras}
          </Text>
        )}
        {typing.isAsking && typing.reading && (
          <MarkQuestion reading={typing.reading} measure={measure} onAnswer={finish} />
        )}
        {!!problem && <Notice tint="error" message={problem} />}
        {showsPoints && <HandPoints line={line} name={name} onDone={moveOn} />}
        {stopped && <StopNotice save={stopped} roster={roster} />}
        {(isCurrent || hasUnsavedDetails) && (
          <LineActions line={line} event={event} hasUnsavedDetails={hasUnsavedDetails} onNext={finish} />
        )}
      </LineGroup>
    </RowSurface>
  );
}, looksTheSame);

const styles = StyleSheet.create({
  surface: { padding: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  namesAndMark: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
  mark: { width: '30%' },
  digits: { fontSize: 18, textAlign: 'right', paddingHorizontal: spacing.sm },
  extras: { paddingLeft: 52 },
});
