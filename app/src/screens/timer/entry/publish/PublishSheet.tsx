import type { MeetSnapshot } from '@tfr/contract/feed';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useConnection } from '../../../../hooks/useConnection';
import { useUnsentCount } from '../../../../hooks/useOutbox';
import { haptics } from '../../../../services/device/haptics';
import { errorMessage } from '../../../../utils/errorMessage';
import { eventTitle } from '../../../../utils/wording';
import { useDesk, useSheet } from '../desk/context';
import { firstUnsentLine, tidyAfterPublishing } from '../desk/unsent';
import { PointsToAward } from './PointsToAward';
import { PublishChecks } from './PublishChecks';
import { previewPublish } from './publishPreview';

interface PublishSheetProps {
  snapshot: MeetSnapshot;
  refetch: () => Promise<void>;
  onClose: () => void;
}

/** The server publishes only the version that is on show here. */
export function PublishSheet({ snapshot, refetch, onClose }: PublishSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { desk, cursor } = useDesk();
  const { event } = sheet;
  const publish = useApiMutation('POST /events/:id/publish');
  const preview = useMemo(() => previewPublish(sheet, snapshot), [sheet, snapshot]);
  const unsent = useUnsentCount(event.meetId, event.id);
  const isBehind = unsent === 0 && sheet.saves.length > 0;
  const hasFeed = useConnection(event.meetId).state === 'live';
  useEffect(() => {
    if (isBehind && !hasFeed) void refetch();
  }, [isBehind, hasFeed, refetch]);

  const confirm = (): void =>
    publish.mutate(
      { id: event.id, body: { baseVersion: event.version } },
      {
        onError: () => void refetch(),
        onSuccess: () => {
          haptics.success();
          tidyAfterPublishing(desk);
          onClose();
        },
      },
    );
  const goTo = (line: string): void => {
    onClose();
    setTimeout(() => cursor.moveTo(line));
  };

  const unsentLine = firstUnsentLine(desk);
  const footer = (
    <>
      {unsent > 0 && (
        <Notice tint="warning" message={t('entry.publish.unsent', { count: unsent })}>
          {!!unsentLine && (
            <Button variant="secondary" label={t('entry.publish.goTo')} onPress={() => goTo(unsentLine)} />
          )}
        </Notice>
      )}
      {publish.error && <Notice tint="error" message={errorMessage(publish.error)} />}
      <Button
        icon="checkmark-done"
        label={t('entry.publish.confirm')}
        disabled={unsent > 0 || preview.isBlocked}
        busy={publish.isPending || isBehind}
        onPress={confirm}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t('entry.publish.title', { event: eventTitle(event, t) })}
      onClose={onClose}
      footer={footer}
    >
      {!snapshot.meet.published && <Notice message={t('entry.publish.draft')} />}
      <PublishChecks preview={preview} sheet={sheet} onGoTo={goTo} />
      <PointsToAward results={preview.results} roster={sheet.roster} />
    </Sheet>
  );
}
