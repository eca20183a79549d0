import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { radius, useTheme } from '../../theme';
import { ordinal, sentence } from '../../utils/wording';

const PLOT_HEIGHT = 64;
const LABEL_ROOM = 28;
const DOT = 10;

export interface PlaceAt {
  label: string;
  place: number;
}

/** A runner's place at each point of the race, the better places higher. Plain views keep SVG out of a first visit. */
export function PlaceChart({ points }: { points: PlaceAt[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const places = points.map(({ place }) => place);
  const [best, worst] = [Math.min(...places), Math.max(...places)];
  const step = width / points.length;
  const heights = places.map(
    (place) => LABEL_ROOM + PLOT_HEIGHT * (worst > best ? (place - best) / (worst - best) : 0.5),
  );
  const spoken = points.map(({ label, place }) => `${label} ${ordinal(place, t)}`);

  return (
    <View accessible role="img" aria-label={sentence(t('race.placeChart'), ...spoken)}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {heights.map((y, index) => {
          const x = step * (index + 0.5);
          const rise = (heights[index + 1] ?? y) - y;
          const length = Math.hypot(step, rise);
          const segment = {
            left: x + (step - length) / 2,
            top: y + rise / 2 - 1,
            width: length,
            transform: [{ rotate: `${Math.atan2(rise, step)}rad` }],
          };
          return (
            <Fragment key={index}>
              {index < points.length - 1 && (
                <View style={[styles.segment, segment, { backgroundColor: colors.accent }]} />
              )}
              <View
                style={[
                  styles.dot,
                  { left: x - DOT / 2, top: y - DOT / 2, backgroundColor: colors.accentText },
                ]}
              />
              <Text
                variant="caption"
                weight={700}
                tabular
                maxFontSizeMultiplier={1.3}
                style={[styles.place, { left: step * index, width: step, top: y - LABEL_ROOM + 4 }]}
              >
                {ordinal(places[index] ?? 0, t)}
              </Text>
            </Fragment>
          );
        })}
      </View>
      <View style={styles.axis}>
        {points.map(({ label }) => (
          <Text key={label} variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.tick}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: LABEL_ROOM + PLOT_HEIGHT + DOT },
  segment: { position: 'absolute', height: 2 },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: radius.pill },
  place: { position: 'absolute', textAlign: 'center' },
  axis: { flexDirection: 'row' },
  tick: { flex: 1, textAlign: 'center' },
});
