import type { PanelResponse, Study } from "@/lib/methods/table";
import { isCounted } from "@/lib/study/people";
import { toTheMinute } from "@/lib/study/times";
import { say } from "@/lib/study/message";
import type { DesignFact } from "@/lib/study/method";

// How a study was carried out, as the text summary and the printed report both record it.

export const onPaper = ({ source }: PanelResponse) => source === "paper";

function periodOf(responses: readonly PanelResponse[]) {
  const times = responses.map(({ submittedAt }) => submittedAt).sort();
  const [first, last] = [times[0], times[times.length - 1]].map(toTheMinute);
  if (first === last) return first;
  const [day, time] = last.split(" ");
  return say("design.range", { min: first, max: first.startsWith(day) ? time : last });
}

export function conductOf(
  { closedAt, state }: Study,
  responses: readonly PanelResponse[],
): DesignFact[] {
  const status = {
    label: say("summary.state"),
    value:
      closedAt === null
        ? say(`state.${state}`)
        : say("summary.closedAt", { time: toTheMinute(closedAt) }),
  };
  if (responses.length === 0) return [status];
  const counted = responses.filter(isCounted);
  const paper = counted.filter(onPaper).length;
  const sources = { paper, tablet: counted.length - paper };
  return [
    {
      // A paper answer carries the time at which it was typed in.
      label: say(responses.some(onPaper) ? "summary.entryPeriod" : "summary.period"),
      value: periodOf(responses),
    },
    status,
    {
      label: say("summary.source"),
      value: say(paper > 0 ? "summary.sources" : "summary.tablet", sources),
    },
  ];
}
