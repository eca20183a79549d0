import type { ReactElement } from 'react';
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
                onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
