import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { PanelResponse } from "@/lib/methods/table";
import { countedIn } from "@/lib/state/selectors";
import { deleteResponse, excludeResponse, includeResponse } from "@/lib/state/study-thunks";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { shownLabel } from "@/lib/study/panelist-labels";
import { checkText } from "@/lib/study/problems";
import { AppText } from "../basics/app-text";
import { Explanation } from "../basics/explanation";
import { Page, pageStyles } from "../basics/page";
import { Prompt } from "../basics/prompt";
import { EntryPrompt } from "../form/entry-prompt";
import type { StudyScreenProps } from "../shell/study-route";
import { ResponseCard, type ResponseAction } from "./response-card";

export function ResponsesScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState<{ action: ResponseAction; response: PanelResponse } | null>(
    null,
  );
  const { study, responses } = record;
  const n = countedIn(record);
  const close = () => setAsking(null);

  const act = useCallback(
    (action: ResponseAction, response: PanelResponse) =>
      action === "include" ? dispatch(includeResponse(response)) : setAsking({ action, response }),
    [dispatch],
  );

  return (
    <Page unscrolled title={t("responses.title")}>
      <AppText
        aria-live="polite"
        colour="softInk"
        style={[pageStyles.column, { paddingBottom: 8 }]}
      >
        {t("result.counts", { n, planned: study.targetPanelists, excluded: responses.length - n })}
      </AppText>
      <FlatList
        data={responses}
        renderItem={({ item }) => <ResponseCard study={study} response={item} onAction={act} />}
        windowSize={5}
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
        <EntryPrompt
          title={t("responses.excludeTitle", { label: shownLabel(asking.response) })}
          body={t("responses.excludeBody")}
          label={t("responses.reason")}
          placeholder={t("responses.reasonPlaceholder")}
          initial=""
          actionLabel={t("responses.confirmExclude")}
          check={(reason) => checkText("reason", reason, REMARK_LENGTH)}
          onAccept={(reason) => dispatch(excludeResponse(asking.response, reason))}
          onClose={close}
        />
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
