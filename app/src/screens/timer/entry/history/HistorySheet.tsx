import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, EmptyState, ErrorState, LoadingState, Notice, Sheet } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { useUnsentCount } from '../../../../hooks/useOutbox';
import { errorMessage } from '../../../../utils/errorMessage';
import { useDesk, useSheet } from '../desk/context';
import { HistoryStepCard } from './HistoryStepCard';

interface HistorySheetProps {
  timeZone: string;
  onClose: () => void;
}

export function HistorySheet({ timeZone, onClose }: HistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { event, roster } = useSheet();
  const { desk } = useDesk();
  const [olderThan, setOlderThan] = useState<number>();
  const [chosen, setChosen] = useState<number>();
  // Asking by version makes each change a new question, so no earlier answer is shown for it.
  const query = { before: olderThan ?? event.version + 1 };
  const { data, error, refetch } = useApiQuery(
    'GET /events/:id/history',
    { id: event.id, query },
    { keepPrevious: true },
  );
  const restore = useApiMutation('POST /events/:id/restore');
  const hasUnsent = useUnsentCount(event.meetId, event.id) > 0;
  const obstacle =
    event.status === 'official' ? t('entry.history.official') : hasUnsent && t('entry.history.unsent');
  const clock = new Intl.DateTimeFormat(undefined, {
    timeZone,
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
    second: '2-digit',
  });

  const restoreTo = (version: number): void =>
    restore.mutate(
      { id: event.id, body: { version } },
      {
        onSuccess: () => {
          desk.forgetSteps();
          onClose();
        },
      },
    );

  return (
    <Sheet visible title={t('entry.history.title')} onClose={onClose}>
      {!data &&
        (error ? (
          <ErrorState error={{ message: errorMessage(error) }} onRetry={refetch} />
        ) : (
          <LoadingState />
        ))}
      {data?.steps.length === 0 && <EmptyState icon="time-outline" title={t('entry.history.empty')} />}
      {!!obstacle && !!data?.steps.length && <Notice tint="neutral" message={obstacle} />}
      {!!olderThan && (
        <Button variant="plain" label={t('entry.history.newest')} onPress={() => setOlderThan(undefined)} />
      )}
      {data?.steps.map((step, index) => {
        const time = clock.format(new Date(step.at));
        const canRestore = !obstacle && (index > 0 || !!olderThan);
        const action = canRestore && (
          <Chip
            icon="refresh"
            label={t('entry.history.restore')}
            aria-label={t('entry.history.restoreAt', { time })}
            onPress={() => setChosen(step.version)}
          />
        );
        return (
          <HistoryStepCard key={step.version} step={step} time={time} roster={roster} action={action}>
            {canRestore && chosen === step.version && (
              <Notice
                tint={restore.error ? 'error' : 'warning'}
                message={restore.error ? errorMessage(restore.error) : t('entry.history.question')}
              >
                <Button
                  label={t('entry.history.confirm')}
                  busy={restore.isPending}
                  onPress={() => restoreTo(step.version)}
                />
                <Button variant="plain" label={t('common.cancel')} onPress={() => setChosen(undefined)} />
              </Notice>
            )}
          </HistoryStepCard>
        );
      })}
      {data?.more && (
        <Button
          variant="secondary"
          label={t('entry.history.older')}
          onPress={() => setOlderThan(data.steps.at(-1)?.version)}
        />
      )}
    </Sheet>
  );
}
