import { percent } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Served, DesignFact } from "@/lib/study/method";
import type { Report } from "@/lib/study/report";
import { trayOf } from "@/lib/study/trays";
import { methodOf, type Answers, type PanelResponse, type Study } from "./table";

export function servedOf(study: Study, response: PanelResponse): Served<Answers> {
  return { response, tray: trayOf(study, response.tray) };
}

export function designOf(study: Study): DesignFact[] {
  return [
    { label: say("field.method"), value: say(`method.${study.method}.name`) },
    ...methodOf(study.method).describe(study),
    { label: say("field.target"), value: say("unit.people", { n: study.targetPanelists }) },
    { label: say("field.alpha"), value: percent(study.alpha) },
    { label: say("field.order"), value: say(`option.${study.orderMode}`) },
    { label: say("field.seed"), value: String(study.seed) },
    ...(study.note === "" ? [] : [{ label: say("field.note"), value: study.note }]),
  ];
}

/** The report on a study's counted responses, or on why there is none yet. */
export function reportOf(
  study: Study,
  responses: readonly PanelResponse[],
): Report & { interim: boolean } {
  const method = methodOf(study.method);
  const counted = responses
    .filter((response) => !response.excluded)
    .map((response) => servedOf(study, response));
  const n = counted.length;
  const counts = { n, planned: study.targetPanelists, excluded: responses.length - n };
  const size = {
    label: say("result.responses"),
    value: say("result.counts", counts),
    hint: "result-responses" as const,
  };

  if (n < method.minimumResponses) {
    const needed = { n, minimum: method.minimumResponses, more: method.minimumResponses - n };
    return {
      interim: false,
      verdict: { found: false, label: say("verdict.notEnough") },
      conclusion: [say("result.notEnough"), say("result.needed", needed)],
      cautions: [],
      charts: [],
      figures: [size],
      tables: [],
    };
  }

  const report = method.report(study, counted);
  const interim = study.state !== "closed" && n < study.targetPanelists;
  return {
    ...report,
    interim,
    cautions: interim ? [say("result.interim", counts), ...report.cautions] : report.cautions,
    figures: [size, ...report.figures],
  };
}
