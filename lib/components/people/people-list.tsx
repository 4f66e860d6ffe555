import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { peopleMatching, type Roster } from "@/lib/records/roster";
import type { Person } from "@/lib/study/shapes";
import { Explanation } from "../basics/explanation";
import { LAZY_ROWS, pageStyles } from "../basics/page";
import { SearchField } from "../basics/search-field";

/** So few names are read sooner than searched. */
const MOST_WITHOUT_SEARCH = 20;
const ROWS_IN_VIEW = 15;

interface Props {
  people: Roster;
  /** Stands above the search, and is told who is shown. */
  tools?: (shown: Roster) => ReactNode;
  columns?: number;
  children: (person: Person) => ReactElement;
}

/** For an unscrolled page. Rows are drawn as they are needed, since a roster may have 2,000. */
export function PeopleList({ people, tools, columns = 1, children }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const shown = peopleMatching(people, query);
  return (
    <>
      <View style={[pageStyles.column, styles.tools]}>
        {tools?.(shown)}
        {(people.length > MOST_WITHOUT_SEARCH || query !== "") && (
          <SearchField label={t("people.search")} onChange={setQuery} />
        )}
      </View>
      <FlatList
        key={columns}
        tabIndex={0}
        data={shown}
        numColumns={columns}
        renderItem={({ item }) => children(item)}
        initialNumToRender={Math.ceil(ROWS_IN_VIEW / Math.min(columns, 1.5))}
        {...LAZY_ROWS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.list}
        ListEmptyComponent={<Explanation icon="magnify" title={t("people.noMatch")} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ tools: { gap: 12, paddingBottom: 12 } });
