import { percent, percentBeside, pStatement } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Figure, Report } from "@/lib/study/report";
import { significanceVerdict } from "../shared/verdicts";
import { judgeCount, outcome, splitVotes } from "./analysis";
import type { DiscriminationStudy } from "./config";
import {
  commentTables,
  criticalMarker,
  estimateFigure,
  orderTable,
  testFigures,
  tooFewCautions,
  type Counted,
} from "./report-parts";
import { takesNoPreference, type Task } from "./tasks";

function noPreferenceRule(undecided: number, half: number): Message[] {
  if (undecided === 0) return [];
  return [
    say(undecided % 2 === 0 ? "discrimination.splitEvenly" : "discrimination.splitOdd", {
      undecided,
      half,
    }),
  ];
}

const HEADLINES = {
  preferred: { found: "discrimination.preferred", notFound: "discrimination.notShownPreferred" },
  stronger: { found: "discrimination.stronger", notFound: "discrimination.notShownEither" },
} as const;

/** For the tests that have no right answer: paired preference and two-sided paired difference. */
export function twoSidedReport(task: Task, study: DiscriminationStudy, counted: Counted): Report {
  const { config, alpha, samples } = study;
  const choices = [0, 1, ...(takesNoPreference(task, config) ? [null] : [])];
  const choiceLabel = (choice: number | null) =>
    choice === null ? say("sheet.noPreference") : samples[choice].label;
  const timesChosen = (choice: number | null) =>
    counted.filter((served) => outcome(task, config, served).chosen === choice).length;

  const undecided = timesChosen(null);
  const { votes, n, half } = splitVotes(timesChosen(0), timesChosen(1), undecided);
  const leader = votes[1] > votes[0] ? 1 : 0;
  const judged = judgeCount(task, config, alpha, votes[leader], n);
  const headlines = HEADLINES[task.name === "preferred" ? "preferred" : "stronger"];
  const values = {
    winner: samples[leader].label,
    loser: samples[1 - leader].label,
    attribute: config.directionAttribute,
    n,
    votes: votes[leader],
    p: pStatement(judged.p),
    alpha: percent(alpha),
    low: percentBeside(judged.share.interval[0], 0.5),
    high: percent(judged.share.interval[1]),
  };

  return {
    verdict: significanceVerdict(judged.significant),
    conclusion: [
      say(judged.significant ? headlines.found : headlines.notFound, values),
      ...noPreferenceRule(undecided, half),
      say("discrimination.voteCount", values),
      say(
        judged.significant ? "discrimination.shareEstimate" : "discrimination.shareStillPossible",
        values,
      ),
    ],
    cautions: tooFewCautions(judged, n, "discrimination.difference.tooFew"),
    charts: [
      {
        kind: "bars",
        title: say(undecided > 0 ? "discrimination.splitVoteChart" : "discrimination.voteChart"),
        axis: { title: say("axis.people"), min: 0, max: n },
        rows: samples.map(({ label }, sample) => ({ label, values: [votes[sample]] })),
        digits: [0],
        marker: criticalMarker(judged, alpha, "discrimination.twoSided.marker"),
      },
    ],
    figures: [
      ...choices.map((choice): Figure => ({
        label: say("discrimination.timesChosen", { choice: choiceLabel(choice) }),
        value: say("unit.people", { n: timesChosen(choice) }),
        hint: "result-count",
      })),
      ...testFigures(judged, "discrimination.twoSided.p", "discrimination.twoSided.critical"),
      estimateFigure(
        say("discrimination.voteShare", values),
        "result-interval",
        judged.share,
        judged.level,
        (share) => percentBeside(share, 0.5, 1),
      ),
    ],
    tables: [
      orderTable(
        task,
        study,
        counted,
        choices.map((choice) => [choiceLabel(choice), (result) => result.chosen === choice]),
      ),
      ...commentTables(task, study, counted),
    ],
  };
}
