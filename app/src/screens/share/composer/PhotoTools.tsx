import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components';
import type { PixelSize } from '../../../services/device/captureView';
import { movePhoto } from './movePhoto';

const STEP = 80;
const ZOOM_STEP = 1.2;

const TOOLS = [
  { name: 'left', icon: 'chevron-back', change: { x: -STEP } },
  { name: 'up', icon: 'chevron-up', change: { y: -STEP } },
  { name: 'down', icon: 'chevron-down', change: { y: STEP } },
  { name: 'right', icon: 'chevron-forward', change: { x: STEP } },
  { name: 'zoomOut', icon: 'remove-circle-outline', change: { zoom: 1 / ZOOM_STEP } },
  { name: 'zoomIn', icon: 'add-circle-outline', change: { zoom: ZOOM_STEP } },
] as const;

interface PhotoToolsProps {
  area: PixelSize;
  onChoosePhoto: () => void;
}

/** All that dragging and pinching do, for a mouse, a keyboard or a screen reader. */
export function PhotoTools({ area, onChoosePhoto }: PhotoToolsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('share.photo.tools')} style={styles.tools}>
      {TOOLS.map(({ name, icon, change }) => (
        <IconButton
          key={name}
          icon={icon}
          tone="secondary"
          label={t(`share.photo.${name}`)}
          onPress={() => movePhoto(change, area)}
        />
      ))}
      <IconButton
        icon="images-outline"
        tone="accentText"
        label={t('share.photo.change')}
        onPress={onChoosePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', justifyContent: 'center' } });
