import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Linking, StyleSheet, View } from 'react-native';
import { Button, Notice } from '../../../components';
import { column, spacing } from '../../../theme';
import type { Outcome } from './useCardActions';

const GOOD_NEWS_MS = 4000;

interface OutcomeNoticeProps {
  outcome: Outcome;
  onDone: () => void;
}

/** Floats over the preview, so that nothing moves. Good news leaves by itself; a problem waits to be read. */
export function OutcomeNotice({ outcome, onDone }: OutcomeNoticeProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`share.outcome.${outcome}`);
  const isGood = outcome === 'saved' || outcome === 'downloaded';
  const isDenied = outcome === 'saveDenied' || outcome === 'libraryDenied';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = isGood ? setTimeout(onDone, GOOD_NEWS_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isGood, message, onDone]);

  return (
    <View style={styles.floating}>
      <View style={column}>
        <Notice tint={isGood ? 'success' : isDenied ? 'warning' : 'error'} message={message}>
          {!isGood && (
            <>
              {isDenied && (
                <Button
                  label={t('share.openSettings')}
                  variant="secondary"
                  onPress={() => void Linking.openSettings()}
                />
              )}
              <Button label={t('common.close')} variant="plain" onPress={onDone} />
            </>
          )}
        </Notice>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
});
