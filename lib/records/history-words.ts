import type { Study, StudyRecord } from "@/lib/methods/table";
import { pStatement } from "@/lib/study/figures";
import { toTheMinute } from "@/lib/study/times";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { Report } from "@/lib/study/report";
import type { StudyEvent } from "@/lib/study/shapes";
import {
  answersGiven,
  eventsOf,
  isComplete,
  progressOf,
  wasSeenBefore,
  type EventOf,
} from "./history";

type Turnout = { planned: Message; actual: Message; excluded: number };
type Outcome = Pick<EventOf<"result">, "counted" | "p"> & { label: Message };

const CLAIMS: Message["key"][] = ["verdict.significant", "verdict.similar"];

const outcomeWords = ({ counted, p, label }: Outcome) =>
  say(p === null ? "history.outcome" : "history.outcomeWithP", {
    counted,
    verdict: label,
    p: p === null ? "" : pStatement(p),
  });

const keptWords = (kept: EventOf<"result">) => outcomeWords({ ...kept, label: say(kept.verdict) });
const timeOf = ({ at }: StudyEvent) => (at === null ? say("history.undated") : toTheMinute(at));

/** Where the study left its plan, each with whether results had been seen by then. */
function departures(record: StudyRecord, turnout: Turnout) {
  const { study } = record;
  const changes = eventsOf(study, "target");
  const targets = {
    first: changes.at(0)?.from ?? study.targetPanelists,
    now: study.targetPanelists,
  };
  const closing = study.state === "closed" ? eventsOf(study, "closed").at(-1) : undefined;
  const isShort = !isComplete(progressOf(record));
  const found: { words: Message; informed: boolean }[] = [];
  if (targets.first !== targets.now) {
    const informed = wasSeenBefore(study, changes.at(-1));
    found.push({ words: say("result.targetChanged", targets), informed });
  }
  if (closing && isShort && !isComplete(closing))
    found.push({
      words: say("result.endedShort", turnout),
      informed: wasSeenBefore(study, closing),
    });
  else if (closing && isShort) {
    const words = say("result.lostAfterClosing", {
      counted: closing.counted,
      lost: closing.counted - progressOf(record).counted,
    });
    found.push({ words, informed: false });
  }
  return found;
}

const inOneLine = (sentences: Wording[]) =>
  sentences.reduce((earlier, later) => say("common.joined", { earlier, later }));

/** The findings as the study's history leaves them. Answers beyond the plan cannot win a verdict that it had denied. */
export function withHistoryTold(
  record: StudyRecord,
  findings: Report,
  turnout: Turnout,
): Report & { notes: Message[] } {
  const { label, p = null } = findings.verdict;
  const { counted } = progressOf(record);
  const differing = eventsOf(record.study, "result").filter(({ verdict }) => verdict !== label.key);
  const bothResults = differing.map((kept) =>
    say("history.bothResults", {
      time: timeOf(kept),
      then: keptWords(kept),
      now: outcomeWords({ counted, p, label }),
    }),
  );
  const offPlan = departures(record, turnout);
  const [informed, quiet] = [true, false].map((wanted) =>
    offPlan.filter((one) => one.informed === wanted).map(({ words }) => words),
  );
  const cautions = [
    ...(informed.length > 0 ? [say("result.offPlan", { what: inOneLine(informed) })] : []),
    ...findings.cautions,
  ];

  const wentOnUntilFound =
    CLAIMS.includes(label.key) &&
    differing.some(
      (kept) => isComplete(kept) && counted > kept.planned && answersGiven(record) > kept.given,
    );
  if (!wentOnUntilFound)
    return { ...findings, cautions: [...bothResults, ...cautions], notes: quiet };
  return {
    ...findings,
    verdict: { found: false, label: say("verdict.needsChecking") },
    conclusion: [say("history.wentOn"), ...bothResults, say("history.advice")],
    cautions,
    notes: quiet,
  };
}

function eventWords(event: StudyEvent): Message | undefined {
  switch (event.kind) {
    case "seen":
      return undefined;
    case "result":
      return say("history.result", { outcome: keptWords(event) });
    case "target":
      return say("history.target", { from: event.from, to: event.to });
    case "closed":
      return say("history.closed", { counted: event.counted, planned: event.planned });
    default:
      return say(`history.${event.kind}`);
  }
}

/** A line for each event, for the record. None where the study only ran, closed and was read. */
export function historyLines(study: Study): Message[] {
  const isEventful = study.history.some(({ kind }) => !["seen", "result", "closed"].includes(kind));
  const lines: { time: Wording; what: Message; n: number }[] = [];
  for (const event of isEventful ? study.history : []) {
    const [time, what, last] = [timeOf(event), eventWords(event), lines.at(-1)];
    if (event.kind === "deleted" && last?.what.key === what?.key && last?.time === time) last.n++;
    else if (what) lines.push({ time, what, n: 1 });
  }
  return lines.map(({ time, what, n }) =>
    say("history.line", { time, what: { ...what, values: { n, ...what.values } } }),
  );
}
