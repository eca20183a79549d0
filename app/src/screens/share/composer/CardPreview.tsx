import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { pointsPerPixel, type PixelSize } from '../../../services/device/captureView';
import { radius, useTheme } from '../../../theme';
import { sentence } from '../../../utils/wording';
import { ShareCard, type ShareCardProps } from '../card/ShareCard';
import { cardWords } from '../content/cardContent';
import { movePhoto } from './movePhoto';

/** The card, as large as the room allows. A photo in it follows a drag or a pinch. */
export function CardPreview(card: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { size } = card;
  const [room, setRoom] = useState<PixelSize>({ width: 0, height: 0 });
  const scale = Math.min(room.width / size.width, room.height / size.height);
  const hasPhoto = !!card.photo;

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .enabled(hasPhoto)
          .averageTouches(true)
          .runOnJS(true)
          .onChange(({ changeX, changeY }) =>
            movePhoto({ x: changeX / scale, y: changeY / scale }, size.photoArea),
          ),
        Gesture.Pinch()
          .withTestId('photo-pinch')
          .enabled(hasPhoto)
          .runOnJS(true)
          .onChange(({ scaleChange }) => movePhoto({ zoom: scaleChange }, size.photoArea)),
      ),
    [hasPhoto, scale, size],
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('share.preview', { words: sentence(...cardWords(card.content)) })}
            style={[
              styles.frame,
              { width: size.width * scale, height: size.height * scale, boxShadow: colors.shadow },
            ]}
          >
            <View style={[styles.shrunk, { transform: [{ scale: scale / pointsPerPixel() }] }]}>
              <ShareCard {...card} />
            </View>
          </View>
        </GestureDetector>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: { borderRadius: radius.sm, overflow: 'hidden' },
  shrunk: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left', pointerEvents: 'none' },
});
