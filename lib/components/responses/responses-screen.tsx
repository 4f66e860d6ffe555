import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useLatest } from "@/lib/hooks/use-latest";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { wouldCountTwice } from "@/lib/records/rounds";
import { turnoutLine } from "@/lib/records/results";
import type { PanelResponse } from "@/lib/methods/table";
import { deleteResponse, excludeResponse, includeResponse } from "@/lib/state/response-thunks";
import { shownLabel } from "@/lib/study/panelist-labels";
import { doubledTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Explanation } from "../basics/explanation";
import { layout } from "../basics/layout";
import { LAZY_ROWS, Page, pageStyles } from "../basics/page";
import { Prompt } from "../basics/prompt";
import type { StudyScreenProps } from "../shell/study-route";
import { ExcludePrompt } from "./exclude-prompt";
import { IncludePrompt } from "./include-prompt";
import { RelabelPrompt } from "./relabel-prompt";
import { ResponseRow, type ResponseAction } from "./response-row";

export function ResponsesScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState<{ action: ResponseAction; response: PanelResponse } | null>(
    null,
  );
  const { study, responses } = record;
  const doubled = doubledTrays(responses);
  const close = () => setAsking(null);

  // The response as it was before it was last included, for as long as that is the last thing done.
  const [included, setIncluded] = useState<PanelResponse | null>(null);

  const latest = useLatest(record);
  const act = useCallback(
    async (action: ResponseAction, response: PanelResponse) => {
      setIncluded(null);
      if (action !== "include" || wouldCountTwice(latest.current, response))
        setAsking({ action, response });
      else if (await dispatch(includeResponse(response))) setIncluded(response);
    },
    [dispatch, latest],
  );

  async function undo(response: PanelResponse) {
    if (await dispatch(excludeResponse(response, response.excludeReason, response.tastedTray)))
      setIncluded(null);
  }

  return (
    <Page
      unscrolled
      title={t("responses.title")}
      footer={
        included ? (
          <View style={layout.row}>
            <AppText aria-live="polite" style={layout.fill}>
              {t("responses.included", { label: shownLabel(included) })}
            </AppText>
            <Button look="outlined" label={t("responses.undo")} onPress={() => undo(included)} />
          </View>
        ) : undefined
      }
    >
      <AppText aria-live="polite" colour="softInk" style={[pageStyles.column, styles.counts]}>
        {phrase(turnoutLine(study, responses))}
      </AppText>
      <FlatList
        data={responses}
        renderItem={({ item }) => <ResponseRow study={study} response={item} onAction={act} />}
        ListHeaderComponent={
          doubled.length > 0 ? (
            <Callout text={t("result.doubled", { trays: doubled.join(", ") })} />
          ) : null
        }
        ListHeaderComponentStyle={doubled.length > 0 && styles.counts}
        initialNumToRender={20}
        {...LAZY_ROWS}
        contentContainerStyle={pageStyles.list}
        ListEmptyComponent={
          <Explanation
            icon="format-list-checks"
            title={t("responses.emptyTitle")}
            body={t("responses.emptyBody")}
          />
        }
      />
      {asking?.action === "exclude" && (
        <ExcludePrompt record={record} response={asking.response} onClose={close} />
      )}
      {asking?.action === "include" && (
        <IncludePrompt record={record} response={asking.response} onClose={close} />
      )}
      {asking?.action === "relabel" && (
        <RelabelPrompt record={record} response={asking.response} onClose={close} />
      )}
      {asking?.action === "delete" && (
        <Prompt
          title={t("responses.deleteTitle", { label: shownLabel(asking.response) })}
          body={t("responses.deleteBody")}
          onClose={close}
          action={{
            label: t("common.confirmDelete"),
            danger: true,
            onPress: () => dispatch(deleteResponse(asking.response)).then(close),
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  counts: { paddingBottom: 8 },
});
