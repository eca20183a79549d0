import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The box around a list's row. Its size is reported a moment late, when a list that has shrunk may have given
 * it another row; FlashList throws if told under the old row's index, so the report goes to the newest handler.
 */
export function ListCell({ onLayout, ...box }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
  }, [onLayout]);
  return <View {...box} onLayout={(event) => report.current?.(event)} />;
}
