import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Names the act, such as "Delete meet". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { visible, title, message, confirmLabel, cancelLabel, destructive, busy, onConfirm, onCancel } =
    props;
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onCancel} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={buttons}>
      {!!message && <Text tone="secondary">{message}</Text>}
      {props.children}
    </Sheet>
  );
}
