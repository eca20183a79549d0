// Shows something in place of a screen that stays mounted, with all that was typed in it. An open sheet
// lies above its screen, and iOS presents no sibling over it, so the topmost sheet does the showing.
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface Layers {
  content: ReactNode;
  topSheet: string | undefined;
  addSheet: (id: string) => () => void;
}

const LayersContext = createContext<Layers>({ content: null, topSheet: undefined, addSheet: () => () => {} });

function Layer({ sheet, children }: { sheet?: string; children: ReactNode }): ReactElement {
  const { content, topSheet } = useContext(LayersContext);
  // Hiding a lower layer would take the sheet above it off the screen too.
  const shown = sheet === topSheet && content;
  return (
    <>
      <View style={shown ? styles.hidden : styles.fill}>{children}</View>
      {shown}
    </>
  );
}

/** While there is `content`, it takes the place of `children`. */
export function Interruption({
  content,
  children,
}: {
  content: ReactNode;
  children: ReactNode;
}): ReactElement {
  const [sheets, setSheets] = useState<string[]>([]);
  const addSheet = useCallback((id: string) => {
    setSheets((open) => [...open, id]);
    return () => setSheets((open) => open.filter((other) => other !== id));
  }, []);
  const layers = useMemo(() => ({ content, topSheet: sheets.at(-1), addSheet }), [content, sheets, addSheet]);
  return (
    <LayersContext value={layers}>
      <Layer>{children}</Layer>
    </LayersContext>
  );
}

/** The inside of a modal. */
export function InterruptibleSheet({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  const { addSheet } = useContext(LayersContext);
  useEffect(() => addSheet(id), [addSheet, id]);
  return <Layer sheet={id}>{children}</Layer>;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
