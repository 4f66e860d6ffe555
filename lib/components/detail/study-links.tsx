import { router } from "expo-router";
import equal from "fast-deep-equal";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLatest } from "@/lib/hooks/use-latest";
import { usePreparedReport } from "@/lib/hooks/use-prepared-report";
import { hasCups, takesBallots } from "@/lib/paper/ballots";
import type { Study } from "@/lib/methods/table";
import type { IconName } from "../basics/icon";
import { Divided, Section } from "../basics/layout";
import { ActionRow } from "../basics/rows";

interface Link {
  /** Also names the row's strings: its `title` and `summary`. */
  path:
    | "edit"
    | "serving"
    | "labels"
    | "ballots"
    | "entry"
    | "tablets"
    | "responses"
    | "results"
    | "export";
  icon: IconName;
  appliesTo?: (study: Study) => boolean;
}

const STAGES = {
  preparing: [
    { path: "edit", icon: "pencil-outline" },
    { path: "serving", icon: "tray-full" },
    { path: "labels", icon: "label-outline", appliesTo: hasCups },
    { path: "ballots", icon: "ballot-outline", appliesTo: takesBallots },
  ],
  running: [
    { path: "entry", icon: "playlist-edit", appliesTo: takesBallots },
    { path: "tablets", icon: "tablet-cellphone" },
    { path: "responses", icon: "format-list-checks" },
  ],
  reporting: [
    { path: "results", icon: "chart-bar" },
    { path: "export", icon: "export-variant" },
  ],
} satisfies Record<string, Link[]>;

const COLUMNS = [["preparing"], ["running", "reporting"]] as const;

const LINKS: Link[] = Object.values(STAGES).flat();

interface RowsProps {
  paths: Link["path"][];
  isDraft: boolean;
  onOpen: (path: Link["path"]) => void;
}

/** Knows nothing of the study, so that rows drawn ahead for one serve the next. */
const Rows = memo(function Rows({ paths, isDraft, onOpen }: RowsProps) {
  const { t } = useTranslation();
  const row = ({ path, icon }: Link) =>
    paths.includes(path) && (
      <ActionRow
        key={path}
        icon={icon}
        label={t(path === "edit" ? "setup.editTitle" : `${path}.title`)}
        detail={t(`${path}.summary`)}
        disabled={isDraft && path !== "edit"}
        onPress={() => onOpen(path)}
      />
    );
  return (
    <View style={styles.columns}>
      {COLUMNS.map((stages) => (
        <View key={stages[0]} style={styles.column}>
          {stages.map((stage) => (
            <Section key={stage} title={t(`stage.${stage}`)}>
              <Divided>{STAGES[stage].map(row)}</Divided>
            </Section>
          ))}
        </View>
      ))}
    </View>
  );
}, equal);

export function StudyLinks({ study }: { study: Study }) {
  usePreparedReport();
  const studyRef = useLatest(study);
  const onOpen = useCallback<RowsProps["onOpen"]>(
    (path) => router.navigate(`/study/${studyRef.current.id}/${path}`),
    [studyRef],
  );
  const paths = LINKS.filter(({ appliesTo }) => appliesTo?.(study) ?? true).map(({ path }) => path);
  return <Rows paths={paths} isDraft={study.state === "draft"} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
