import { useEffect, useRef, type ReactElement } from 'react';
import { ListRow, Sheet, type IconName } from '../../../components';

export interface Action {
  label: string;
  detail?: string;
  icon: IconName;
  onPress: () => void;
}

export interface Menu {
  title: string;
  /** Those that do not apply are false. */
  actions: (Action | false | undefined)[];
}

export function ActionSheet({ menu, onClose }: { menu?: Menu; onClose: () => void }): ReactElement {
  // An action waits until the sheet is gone: a screen that another has covered is not drawn again.
  const chosen = useRef<Action>(undefined);
  useEffect(() => {
    if (menu) return;
    chosen.current?.onPress();
    chosen.current = undefined;
  }, [menu]);
  return (
    <Sheet visible={!!menu} title={menu?.title ?? ''} onClose={onClose}>
      {menu?.actions.map(
        (action) =>
          action && (
            <ListRow
              key={action.label}
              title={action.label}
              detail={action.detail}
              icon={action.icon}
              onPress={() => {
                chosen.current = action;
                onClose();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
