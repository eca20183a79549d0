import type { Meet } from '@tfr/rules';
import { setStringAsync } from 'expo-clipboard';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button, Notice, Text } from '../../components';
import { useServerAddress } from '../../hooks/useServerAddress';
import { shareFile } from '../../services/device/shareFile';
import { canShareLink, shareLink } from '../../services/device/shareLink';
import { fixedColors, radius, spacing } from '../../theme';

// Given a size, iOS enlarges only the canvas and leaves the code small in its corner.
const PRINT_SIZE = Platform.OS === 'ios' ? undefined : { width: 1200, height: 1200 };

const pngOf = (svg: Svg): Promise<Uint8Array<ArrayBuffer>> =>
  new Promise((resolve) =>
    svg.toDataURL(
      (base64) => resolve(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))),
      PRINT_SIZE,
    ),
  );

/** A meet's link, to send or to post at the gate as a QR code. */
export function MeetLink({ meet }: { meet: Pick<Meet, 'id' | 'name'> }): ReactElement {
  const { t } = useTranslation();
  const url = `${useServerAddress().address}/meets/${meet.id}`;
  const code = useRef<Svg>(null);
  const [outcome, setOutcome] = useState<'copied' | 'failed'>();

  const attempt = (act: () => Promise<unknown>): void => {
    setOutcome(undefined);
    act().catch(() => setOutcome('failed'));
  };
  const copy = async (): Promise<void> => setOutcome((await setStringAsync(url)) ? 'copied' : 'failed');
  async function saveCode(): Promise<void> {
    if (!code.current) return;
    await shareFile({
      title: meet.name,
      extension: 'png',
      mimeType: 'image/png',
      content: await pngOf(code.current),
    });
  }

  return (
    <>
      <Text tone="secondary">{t('meet.link.hint')}</Text>
      <View accessible role="img" aria-label={t('meet.link.code', { name: meet.name })} style={styles.code}>
        {/* Dark on white in both themes: many scanners cannot read an inverted code. */}
        <QRCode
          value={url}
          size={216}
          quietZone={24}
          color={fixedColors.ink}
          backgroundColor={fixedColors.paper}
          getRef={(svg: Svg | null) => void (code.current = svg)}
        />
      </View>
      <Text selectable variant="caption" tone="secondary" style={styles.url}>
        {url}
      </Text>
      {outcome === 'failed' && <Notice tint="error" message={t('meet.link.failed')} />}
      {canShareLink() && (
        <Button
          icon="share-outline"
          label={t('meet.link.send')}
          onPress={() => attempt(() => shareLink(meet.name, url))}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          aria-live="polite"
          icon={outcome === 'copied' ? 'checkmark' : 'copy-outline'}
          label={t(outcome === 'copied' ? 'meet.link.copied' : 'meet.link.copy')}
          onPress={() => attempt(copy)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('meet.link.saveCode')}
          onPress={() => attempt(saveCode)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: radius.lg, overflow: 'hidden' },
  url: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
