import type { MeetSummary } from '@tfr/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { errorMessage } from '../../../../utils/errorMessage';

const ROUTES = { publish: 'POST /meets/:id/publish', delete: 'DELETE /meets/:id' } as const;

export interface MeetAct {
  act: keyof typeof ROUTES;
  meet: Pick<MeetSummary, 'id' | 'name'>;
}

/** Asks before a draft is published or deleted, since neither can be undone. */
export function MeetActDialog({ act, meet, onClose }: MeetAct & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useApiMutation(ROUTES[act]);
  return (
    <ConfirmDialog
      visible
      destructive={act === 'delete'}
      title={t(`myMeets.${act}.title`, { name: meet.name })}
      message={t(`myMeets.${act}.message`)}
      confirmLabel={t(`myMeets.${act}.label`)}
      busy={isPending}
      onConfirm={() => mutate({ id: meet.id }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {error && <Notice tint="error" message={errorMessage(error)} />}
    </ConfirmDialog>
  );
}
