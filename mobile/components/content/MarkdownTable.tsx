import { createContext, useContext, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';

/** A column is at least as wide as a line of this many characters, unless all its cells are shorter. */
const LINE = /\S.{0,15}(?=\s|$)|\S+/g;
/** Letters differ in width, so the line with the most is not always the widest. */
const LINES_COMPARED = 3;
const UNMEASURED_WIDTH = 120;

type Widths = Record<number, number>;

const WidthsContext = createContext<Widths>({});

const textOf = (node: ASTNode): string =>
  node.children.length > 0 ? node.children.map(textOf).join('') : node.content;

function longestLines(table: ASTNode): string[] {
  const columns: string[][] = [];
  for (const row of table.children.flatMap((section) => section.children))
    row.children.forEach((cell, index) => (columns[index] ??= []).push(...(textOf(cell).match(LINE) ?? [])));
  return columns.map((lines) =>
    lines
      .sort((a, b) => b.length - a.length)
      .slice(0, LINES_COMPARED)
      .join('\n'),
  );
}

/** A table that is too wide for the screen scrolls sideways, so that no word is broken. */
export function MarkdownTable({ node, children }: { node: ASTNode; children: ReactNode }): ReactNode {
  const [widths, setWidths] = useState<Widths>({});
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      testID="table"
      contentContainerStyle={styles.grown}
    >
      <View style={styles.grown}>
        {/* Rows are laid out one by one, so unseen lines measure the columns, at any text size. */}
        <View aria-hidden style={styles.rulers}>
          {longestLines(node).map((lines, column) => (
            <Txt
              key={column}
              variant="strong"
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths((others) => ({ ...others, [column]: Math.ceil(layout.width) + 1 }))
              }
            >
              {lines}
            </Txt>
          ))}
        </View>
        <WidthsContext value={widths}>{children}</WidthsContext>
      </View>
    </ScrollView>
  );
}

export function MarkdownCell({ column, children }: { column: number; children: ReactNode }): ReactNode {
  const width = (useContext(WidthsContext)[column] ?? UNMEASURED_WIDTH) + 2 * SPACE.sm;
  return <View style={[styles.cell, { width }]}>{children}</View>;
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  cell: { flexGrow: 1, padding: SPACE.sm },
  rulers: { flexDirection: 'row', alignItems: 'flex-start', height: 0, overflow: 'hidden' },
});
