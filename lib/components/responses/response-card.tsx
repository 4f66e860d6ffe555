import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { phrase } from "@/lib/i18n";
import { servedOf } from "@/lib/methods/results";
import { methodOf, type PanelResponse, type Study } from "@/lib/methods/table";
import { localTime } from "@/lib/study/figures";
import { shownLabel } from "@/lib/study/panelist-labels";
import { AppText } from "../basics/app-text";
import { Button, IconAction } from "../basics/button";
import { Tag } from "../basics/callout";
import { layout, Surface } from "../basics/layout";

const LINES_WHEN_FOLDED = 4;

export type ResponseAction = "exclude" | "include" | "delete";

interface Props {
  study: Study;
  response: PanelResponse;
  onAction: (action: ResponseAction, response: PanelResponse) => unknown;
}

export const ResponseCard = memo(function ResponseCard({ study, response, onAction }: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const label = shownLabel(response);
  const lines = methodOf(study.method).recap(study, servedOf(study, response));
  const folded = !unfolded && lines.length > LINES_WHEN_FOLDED;
  const toggle = response.excluded ? "include" : "exclude";

  return (
    <Surface style={styles.card}>
      <View style={styles.words}>
        <View style={layout.wrap}>
          <AppText bold size="large" level={2} style={layout.shrink}>
            {label}
          </AppText>
          <AppText size="small" colour="softInk" style={layout.shrink}>
            {`${t("panel.tray", { n: response.tray })}　${localTime(response.submittedAt)}`}
          </AppText>
          {response.excluded && <Tag tone="caution" text={t("responses.excluded")} />}
        </View>
        <AppText>
          {(folded ? lines.slice(0, LINES_WHEN_FOLDED - 1) : lines).map(phrase).join("\n")}
        </AppText>
        {folded && (
          <Button
            look="plain"
            label={t("responses.showAll")}
            onPress={() => setUnfolded(true)}
            style={styles.more}
          />
        )}
        {response.comment !== "" && (
          <AppText colour="softInk">
            {t("responses.comment", { comment: response.comment })}
          </AppText>
        )}
        {response.excluded && (
          <AppText colour="caution">
            {t("responses.reasonShown", { reason: response.excludeReason })}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          look="plain"
          label={t(`responses.${toggle}`)}
          spokenLabel={t(`responses.${toggle}Spoken`, { label })}
          onPress={() => onAction(toggle, response)}
        />
        <IconAction
          icon="trash-can-outline"
          size={26}
          label={t("responses.deleteSpoken", { label })}
          onPress={() => onAction("delete", response)}
        />
      </View>
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    gap: 0,
    paddingVertical: 12,
    paddingRight: 8,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: 2 },
  more: { alignSelf: "flex-start", paddingHorizontal: 0 },
  actions: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
});
