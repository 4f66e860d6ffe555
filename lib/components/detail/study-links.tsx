import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { hasCups, takesBallots } from "@/lib/paper/ballots";
import type { Study } from "@/lib/methods/table";
import type { IconName } from "../basics/icon";
import { Divided, Section } from "../basics/layout";
import { ActionRow } from "../basics/rows";

interface Link {
  /** Also names the row's title. */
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

export function StudyLinks({ study }: { study: Study }) {
  const { t } = useTranslation();
  const row = ({ path, icon, appliesTo }: Link) =>
    (appliesTo?.(study) ?? true) && (
      <ActionRow
        key={path}
        icon={icon}
        label={t(path === "edit" ? "setup.editTitle" : `${path}.title`)}
        // Only these two names leave a newcomer guessing.
        detail={path === "serving" || path === "entry" ? t(`${path}.summary`) : undefined}
        disabled={study.state === "draft" && path !== "edit"}
        onPress={() =>
          router.navigate({ pathname: `/study/[id]/${path}`, params: { id: study.id } })
        }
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
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
