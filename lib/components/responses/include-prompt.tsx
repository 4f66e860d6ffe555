import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { rivalsOf } from "@/lib/records/answers";
import { roundsOf } from "@/lib/records/rounds";
import { includeResponse } from "@/lib/state/response-thunks";
import { joinNames } from "@/lib/study/bidi";
import { shownLabel } from "@/lib/study/panelist-labels";
import { Prompt } from "../basics/prompt";
import type { ResponsePromptProps } from "./exclude-prompt";

/** For an answer whose tray has been answered again, or whose person has had their rounds without it. */
export function IncludePrompt({ record, response, onClose }: ResponsePromptProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rivals = rivalsOf(record, response);
  const values = {
    label: shownLabel(response),
    tray: response.tray,
    others: joinNames(rivals.map(shownLabel)),
    n: roundsOf(record)(response.personId).counted,
  };
  const including = (insteadOf: typeof rivals) => () =>
    dispatch(includeResponse(response, { insteadOf, reason: t("responses.replaced") })).then(
      onClose,
    );

  return rivals.length > 0 ? (
    <Prompt
      title={t("responses.whichTitle")}
      body={t("responses.whichBody", values)}
      closeLabel={t("responses.keepOther")}
      onClose={onClose}
      alternative={{ label: t("responses.keepBoth"), onPress: including([]) }}
      action={{ label: t("responses.keepThis"), onPress: including(rivals) }}
    />
  ) : (
    <Prompt
      title={t("responses.pastRoundsTitle")}
      body={t("responses.pastRoundsBody", values)}
      onClose={onClose}
      action={{ label: t("responses.include"), onPress: including([]) }}
    />
  );
}
