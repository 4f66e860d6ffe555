import type { PanelResponse, Study } from "@/lib/methods/table";
import { ballotView, marksOn } from "@/lib/paper/ballots";
import { trayOf } from "@/lib/study/trays";
import { phrase, phraseOf } from "@/lib/i18n";
import type { Twins } from "@/lib/tablets/merge";
import type { MergePreview } from "@/lib/tablets/merge-preview";
import { joinNames } from "@/lib/study/bidi";
import { say, type Message } from "@/lib/study/message";

const MOST_NAMED = 8;

const someOf = (names: string[]) =>
  names.length > MOST_NAMED
    ? say("merge.andOthers", {
        names: joinNames(names.slice(0, MOST_NAMED), ", "),
        n: names.length - MOST_NAMED,
      })
    : joinNames(names, ", ");

/** A line for what is added, and one for each other thing that the merge would do. */
export function mergeWords(preview: MergePreview): Message[] {
  const counts = (["addedExcluded", "changed", "removed", "keptOut", "sameBallots"] as const)
    .filter((kind) => preview[kind] > 0)
    .map((kind) => say(`merge.${kind}`, { n: preview[kind] }));
  const lists = (["overruled", "samePeople", "relabelled", "doubledTrays"] as const)
    .filter((kind) => preview[kind].length > 0)
    .map((kind) => say(`merge.${kind}`, { names: someOf(preview[kind].map(String)) }));
  return [say("merge.added", { n: preview.added }), ...counts, ...lists, ...preview.cautions];
}

/** By its codes, as it stands on the paper. */
function keyedAs(study: Study, ballot: PanelResponse): string {
  const view = ballotView(study, trayOf(study, ballot.tray));
  const codes = marksOn(view, ballot).map(
    (mark) => view.codes.at(mark) ?? phraseOf("sheet.noPreference"),
  );
  return phrase(
    ballot.excluded ? say("merge.excludedAs", { codes: codes.join(" ") }) : codes.join(" "),
  );
}

export function disputeWords(study: Study, { ours, theirs }: Twins) {
  return {
    title: say("merge.disputeTitle", { tray: ours.tray }),
    lines: [say("merge.dispute")],
    alternative: say("merge.keepOurs", { keyed: keyedAs(study, ours) }),
    action: say("merge.takeTheirs", { keyed: keyedAs(study, theirs) }),
  };
}
