import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmDialog } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { useWrite, type Write, type Writer } from './useWrite';

export interface Editor extends Writer {
  /** Writes, and once that is stored leaves the screen: back, unless `leave` goes elsewhere. */
  finish: (write: Write, leave?: () => void) => Promise<void>;
}

/** The saving and leaving of a screen that holds typed work. While it is `changed`, leaving asks first. */
export function useEditor(changed: boolean): Editor {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writer = useWrite();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  const finished = useRef(false);

  usePreventRemove(changed, ({ data }) =>
    finished.current ? navigation.dispatch(data.action) : setHeldBack(data.action),
  );
  useEffect(() => {
    if (!changed || Platform.OS !== 'web') return undefined;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [changed]);

  async function finish(write: Write, leave = (): void => navigation.goBack()): Promise<void> {
    if (!(await writer.run(write))) return;
    finished.current = true;
    // On a slow connection the timer may have left already.
    if (navigation.isFocused()) leave();
  }

  const dialog = (
    <>
      {writer.dialog}
      <ConfirmDialog
        visible={!!heldBack}
        destructive
        title={t('form.leave.title')}
        message={t('form.leave.message')}
        confirmLabel={t('form.leave.discard')}
        cancelLabel={t('form.leave.stay')}
        onConfirm={() => {
          setHeldBack(undefined);
          if (heldBack) navigation.dispatch(heldBack);
        }}
        onCancel={() => setHeldBack(undefined)}
      />
    </>
  );
  return { ...writer, finish, dialog };
}
