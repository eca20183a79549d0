// One fast mark moves the place of every line in view. Only these two parts are drawn again for that.
import type { ResultRow } from '@tfr/rules';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceDisc } from '../../../../components';
import { spacing } from '../../../../theme';
import { sentence } from '../../../../utils/wording';

export const LineResult = createContext<ResultRow | undefined>(undefined);

export function LinePlace(): ReactElement {
  const result = useContext(LineResult);
  return <PlaceDisc place={result?.place ?? null} tied={result?.tied} />;
}

interface LineGroupProps {
  name: string;
  detail: string;
  children: ReactNode;
}

/** Reads the line as one sentence. */
export function LineGroup({ name, detail, children }: LineGroupProps): ReactElement {
  const { t } = useTranslation();
  const { place, markText } = useContext(LineResult) ?? {};
  const label = sentence(name, !!place && t('entry.line.place', { place }), markText, detail);
  return (
    <View role="group" aria-label={label} style={styles.parts}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: spacing.sm } });
