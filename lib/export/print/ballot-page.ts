import type { Printout } from "@/lib/device/printout";
import { ballotView } from "@/lib/paper/ballots";
import { plannedTurns, type Turn } from "@/lib/paper/handouts";
import type { StudyAndRoster } from "@/lib/records/identity";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import type { Study } from "@/lib/methods/table";
import { say } from "@/lib/study/message";
import type { Tray } from "@/lib/study/shapes";
import { framed } from "./frame";
import { markup } from "./markup";
import { studyMark } from "./study-mark";

const MARGINS = { vertical: 10, horizontal: 12 };
/** A note of more lines than this is run together, so that a ballot never outgrows its page. */
const MOST_NOTE_LINES = 12;

// Strips of equal height, four to a page: a stack of pages takes three straight cuts.
const STYLE = `
  section { display: flex; flex-direction: column; gap: 1mm; min-height: 68.5mm; padding: 3.5mm 0; border-bottom: 0.2mm dashed #555; break-inside: avoid; }
  header, .line { display: flex; align-items: baseline; gap: 4mm; white-space: nowrap; }
  header b { font-size: 15pt; }
  header .line { flex: 0 1 78mm; min-width: 30mm; margin-left: auto; }
  .line::after { content: ""; flex: 1; border-bottom: 0.2mm solid #000; }
  h2 { margin: 0; font-size: 12pt; }
  p { font-size: 9pt; }
  .note { padding-left: 2mm; border-left: 0.8mm solid #555; line-height: 1.2; white-space: pre-line; }
  .choices { display: flex; flex: 1; align-items: center; min-height: 16mm; text-align: center; }
  .choices > * { flex: 1; }
  .choices b { font-size: 28pt; line-height: 1.1; }
  .reference { color: #555; font-size: 9pt; }
  .reference b { display: block; font-weight: normal; }
  .whose { white-space: normal; }
  .added { min-height: 10mm; border-top: 0.2mm solid #bbb; }
  .added h2 { flex: 3; font-size: 10pt; text-align: left; }
  .added b { font-size: 18pt; }
  .added .neither { font-size: 10pt; }
  .neither { font-size: 14pt; font-weight: bold; }`;

function shownNote(note: string): string {
  const lines = note.split(/\s*\n\s*/);
  return lines.join(lines.length > MOST_NOTE_LINES ? "　" : "\n");
}

function choices({ reference, codes, offersNoPreference }: DiscriminationView) {
  return [
    reference !== null &&
      markup`<span class="reference"><b>${reference}</b>${say("ballots.reference")}</span>`,
    codes.map((code) => markup`<b>${code}</b>`),
    offersNoPreference && markup`<span class="neither">${say("sheet.noPreference")}</span>`,
  ];
}

function addedQuestions(view: DiscriminationView) {
  return view.questions
    .slice(1)
    .map(
      ({ instruction }) =>
        markup`<div class="choices added"><h2>${instruction}</h2>${choices(view)}</div>`,
    );
}

function whose({ rounds }: Study, { panelistLabel: person, round }: Turn) {
  return markup`<span class="whose">${rounds > 1 ? say("ballots.turn", { person, round, rounds }) : person}</span>`;
}

function ballot(study: Study, tray: Tray, turn: Turn | undefined) {
  const view = ballotView(study, tray);
  const { task, questions, offersNoPreference } = view;
  const { note } = study;
  return markup`<section>
<header><b>${say("panel.tray", { n: tray.number })}</b><small>${studyMark(study)}</small>${turn && whose(study, turn)}<span class="line">${say("ballots.name")}</span></header>
<h2>${questions[0].instruction}</h2>
<p>${say(`sheet.${task}.order`)}${say(offersNoPreference ? "sheet.mayAbstain" : "sheet.mustGuess")}<br><b>${say(questions.length > 1 ? "ballots.circleEach" : "ballots.circle")}</b></p>
${note !== "" && markup`<p class="note">${shownNote(note)}</p>`}
<div class="choices">${choices(view)}</div>${addedQuestions(view)}
<div class="line">${say("ballots.comment")}</div></section>`;
}

/** Ballots to cut apart. Not even the title names the study, since a browser may print it. */
export function ballotPage(held: StudyAndRoster, trays: readonly Tray[]): Printout {
  const turns = plannedTurns(held);
  const body = markup`${trays.map((tray) => ballot(held.record.study, tray, turns.get(tray.number)))}`;
  return framed({ title: say("ballots.title"), style: STYLE, body, margins: MARGINS });
}
