import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { phrase, phraseOf } from "@/lib/i18n";
import { servedOf } from "@/lib/records/results";
import { methodOf, type PanelResponse, type Study } from "@/lib/methods/table";
import { localTime } from "@/lib/study/figures";
import { shownLabel } from "@/lib/study/panelist-labels";
import { usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Button, IconAction } from "../basics/button";
import { Icon } from "../basics/icon";
import { layout } from "../basics/layout";

const LINES_WHEN_FOLDED = 4;

export type ResponseAction = "exclude" | "include" | "relabel" | "delete";

interface Props {
  study: Study;
  response: PanelResponse;
  onAction: (action: ResponseAction, response: PanelResponse) => unknown;
}

function Answer({ study, response }: Omit<Props, "onAction">) {
  const [unfolded, setUnfolded] = useState(false);
  const method = methodOf(study.method);
  const served = servedOf(study, response);
  const lines = method.recap(study, served);
  const right = method.isRight?.(study, served) ?? null;
  const folded = !unfolded && lines.length > LINES_WHEN_FOLDED;
  return (
    <View style={[layout.row, styles.answer]}>
      {right !== null && (
        <Icon name={right ? "check-circle" : "close"} colour={right ? "accentInk" : "softInk"} />
      )}
      <View style={layout.fill}>
        <AppText size="small" bold={right === true} colour={response.excluded ? "softInk" : "ink"}>
          {(folded ? lines.slice(0, LINES_WHEN_FOLDED - 1) : lines).map(phrase).join("\n")}
        </AppText>
        {folded && (
          <Button
            look="plain"
            label={phraseOf("responses.showAll")}
            onPress={() => setUnfolded(true)}
            style={styles.more}
          />
        )}
      </View>
    </View>
  );
}

export const ResponseRow = memo(function ResponseRow({ study, response, onAction }: Props) {
  const palette = usePalette();
  const label = shownLabel(response);
  const toggle = response.excluded ? "include" : "exclude";
  const backgroundColor = response.excluded ? palette.cautionWash : palette.surface;
  return (
    <View style={[styles.row, { backgroundColor, borderColor: palette.hairline }]}>
      <AppText size="small" colour="softInk" style={styles.tray}>
        {phraseOf("panel.tray", { n: response.tray })}
      </AppText>
      <AppText bold level={2} style={styles.label}>
        {label}
      </AppText>
      <Answer study={study} response={response} />
      <View style={styles.actions}>
        <AppText size="small" colour="softInk" style={styles.when}>
          {`${phraseOf(`responses.source.${response.source}`)}\n${localTime(response.submittedAt).slice(5, 16)}`}
        </AppText>
        <Button
          look="plain"
          label={phraseOf(`responses.${toggle}`)}
          spokenLabel={phraseOf(`responses.${toggle}Spoken`, { label })}
          onPress={() => onAction(toggle, response)}
          style={styles.toggle}
        />
        <IconAction
          icon="pencil-outline"
          size={22}
          label={phraseOf("responses.relabelSpoken", { label })}
          onPress={() => onAction("relabel", response)}
        />
        <IconAction
          icon="trash-can-outline"
          size={22}
          label={phraseOf("responses.deleteSpoken", { label })}
          onPress={() => onAction("delete", response)}
        />
      </View>
      {response.comment !== "" && (
        <AppText size="small" colour="softInk" style={styles.remark}>
          {phraseOf("responses.comment", { comment: response.comment })}
        </AppText>
      )}
      {response.excluded && (
        <AppText bold size="small" colour="caution" style={styles.remark}>
          {phraseOf("responses.reasonShown", { reason: response.excludeReason })}
          {response.tastedTray !== null &&
            phraseOf("responses.tasted", { tray: response.tastedTray })}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingLeft: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tray: { minWidth: 78 },
  label: { width: 104, paddingVertical: 4 },
  answer: { flexGrow: 1, flexShrink: 1, flexBasis: 220, paddingVertical: 6 },
  remark: { width: "100%", paddingRight: 12, paddingBottom: 8 },
  more: { alignSelf: "flex-start", minHeight: 48, paddingHorizontal: 0 },
  actions: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
  when: { minWidth: 104, textAlign: "right" },
  toggle: { minWidth: 112, minHeight: 48, paddingHorizontal: 4 },
});
