import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card whose children are rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListCardCellProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row of a virtualised list; consecutive cells look like one `ListCard`. */
export function ListCardCell({ index, rowCount, children }: ListCardCellProps): ReactElement {
  return (
    <Card
      style={[styles.list, index > 0 && styles.openTop, index < rowCount - 1 && styles.openBottom]}
    >
      {index > 0 && <Divider bold />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 0, gap: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
