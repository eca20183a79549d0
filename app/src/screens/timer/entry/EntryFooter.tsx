import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Icon, IconButton, Notice, Text, Touchable, useBottomClearance } from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useOutboxState, useUnsentCount } from '../../../hooks/useOutbox';
import { isInTrouble } from '../../../services/outbox/model';
import { column, spacing, useTheme } from '../../../theme';
import { errorMessage } from '../../../utils/errorMessage';
import { useDesk } from './desk/context';
import type { EntrySheet } from './desk/entrySheet';
import { firstUnsentLine, sendWhatWasTooLate } from './desk/unsent';
import { STATE_LOOKS } from './lines/LineState';

interface EntryFooterProps {
  sheet: EntrySheet;
  onPublish: () => void;
}

/** Whether the server has everything, the last step with its Undo, and Publish or Correct. */
export function EntryFooter({ sheet, onPublish }: EntryFooterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { desk, cursor } = useDesk();
  const { event, saves } = sheet;
  const paddingBottom = useBottomClearance();
  const reopen = useApiMutation('POST /events/:id/reopen');
  const unsent = useUnsentCount(event.meetId, event.id);
  const deviceFailed = useOutboxState((state) => state.deviceFailed);
  const isOfficial = event.status === 'official';
  const lastStep = useStore(desk.steps, (steps) => (isOfficial ? undefined : steps.at(-1)));

  const { icon, tint } = STATE_LOOKS[saves.some(isInTrouble) ? 'stopped' : unsent ? 'waiting' : 'saved'];
  const color = colors.tints[tint].text;
  const remark = isOfficial ? t('entry.footer.officialHint') : lastStep?.label;
  const summary = (
    <>
      <View style={styles.state}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" maxFontSizeMultiplier={1.4} style={[styles.words, { color }]}>
          {unsent ? t('entry.footer.unsent', { count: unsent }) : t('entry.footer.allSaved')}
        </Text>
      </View>
      {!!remark && (
        <Text variant="caption" tone="secondary" tabular numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {remark}
        </Text>
      )}
    </>
  );
  const showUnsent = (): void => {
    const line = firstUnsentLine(desk);
    if (line) cursor.moveTo(line);
  };
  const correct = (): void => reopen.mutate({ id: event.id }, { onSuccess: () => sendWhatWasTooLate(desk) });

  return (
    <View
      style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom }]}
    >
      <View style={styles.content}>
        {deviceFailed && (
          <Notice
            tint="error"
            title={t('entry.deviceFailed.title')}
            message={t('entry.deviceFailed.message')}
          />
        )}
        {reopen.error && isOfficial && <Notice tint="error" message={errorMessage(reopen.error)} />}
        <View style={styles.bar}>
          {unsent ? (
            <Touchable accessibilityHint={t('entry.footer.show')} onPress={showUnsent} style={styles.summary}>
              {summary}
            </Touchable>
          ) : (
            <View style={styles.summary}>{summary}</View>
          )}
          {lastStep && (
            <IconButton
              icon="arrow-undo"
              tone="accentText"
              label={t('entry.steps.undoStep', { step: lastStep.label })}
              onPress={() => desk.undo()}
            />
          )}
          {isOfficial ? (
            <Button
              variant="secondary"
              label={t('entry.footer.correct')}
              busy={reopen.isPending}
              onPress={correct}
            />
          ) : (
            <Button label={t('entry.footer.publish')} onPress={onPublish} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { ...column, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, justifyContent: 'center' },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  words: { flexShrink: 1 },
});
