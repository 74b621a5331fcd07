import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../contexts/AppearanceContext';
import { Surface } from './Surface';

/** Rows on one surface, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { palette } = useAppearance();
  return (
    <Surface style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: palette.border }]} />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: 0 }, divider: { height: 1 } });
