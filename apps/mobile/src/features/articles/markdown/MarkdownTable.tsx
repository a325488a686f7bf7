import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tokens } from 'react-native-marked';

import { ListCard } from '@/components/ListCard';
import { spacing } from '@/theme/tokens';

import { MarkdownText } from './MarkdownText';

export function MarkdownTable({ table }: { table: Tokens.Table }): ReactElement {
  return (
    <ListCard>
      {[table.header, ...table.rows].map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <MarkdownText
              key={columnIndex}
              tokens={cell.tokens}
              variant={cell.header ? 'small' : 'body'}
              secondary={cell.header}
              style={styles.cell}
            />
          ))}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  cell: { flex: 1 },
});
