import { memo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { phrase, phraseOf } from "@/lib/i18n";
import { sum } from "@/lib/stats/arrays";
import type { Table } from "@/lib/study/report";
import { usePalette, WIDE_WIDTH } from "@/lib/theme";
import { HintButton } from "../hints/hint-button";
import { AppText } from "./app-text";
import { Section, Surface } from "./layout";

const CHARACTER_WIDTH = 11.5;
const CELL_PADDING = 8;
const PAGE_AND_ROW_PADDING = 48;
const WIDEST_TEXT = 190;
const WIDEST_FIGURE = 120;

/** Roughly, in half-width characters: Japanese ones are half as wide again. */
const breadth = (text: string) => text.length + text.replace(/[ -~−]/g, "").length * 0.35;

/** Columns share the width in proportion to their content, and scroll sideways where it runs out. */
export const DataTable = memo(function DataTable({ table }: { table: Table }) {
  const palette = usePalette();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const { hint, textColumns = 1 } = table;
  const title = phrase(table.title);
  const lines = [table.columns, ...table.rows].map((row) => row.map(phrase));
  const widths = table.columns.map((_, column) => {
    const wanted = CHARACTER_WIDTH * Math.max(2, ...lines.map((line) => breadth(line[column])));
    return (
      fontScale * Math.min(wanted, column < textColumns ? WIDEST_TEXT : WIDEST_FIGURE) +
      2 * CELL_PADDING
    );
  });
  const columnStyles = widths.map((width, column) => [
    styles.cell,
    column >= textColumns && styles.figure,
    { flexGrow: width, width },
  ]);

  return (
    <Section title={title} beside={hint && <HintButton id={hint} topic={title} />}>
      {sum(widths) + PAGE_AND_ROW_PADDING > Math.min(windowWidth, WIDE_WIDTH) && (
        <AppText size="small" colour="softInk" style={styles.figure}>
          {phraseOf("common.scrollSideways")}
        </AppText>
      )}
      <Surface flush>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
          <View role="table" aria-label={title} style={styles.grow}>
            {lines.map((line, row) => (
              <View
                key={row}
                role="row"
                style={[styles.row, row > 0 && styles.ruled, { borderColor: palette.hairline }]}
              >
                {line.map((text, column) => (
                  <AppText
                    key={column}
                    role={row === 0 ? "columnheader" : "cell"}
                    size="small"
                    bold={row === 0}
                    colour={row === 0 ? "softInk" : "ink"}
                    style={columnStyles[column]}
                  >
                    {text}
                  </AppText>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </Surface>
    </Section>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: CELL_PADDING },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 10, fontSize: 15 },
  figure: { textAlign: "right" },
});
