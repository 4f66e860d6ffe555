import { percent, percentBeside } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Report } from "@/lib/study/report";
import { significanceVerdict } from "../shared/verdicts";
import type { DiscriminationStudy } from "./config";
import {
  criticalMarker,
  estimateFigure,
  evidence,
  testFigures,
  tooFewCautions,
} from "./report-parts";
import { amount, type Tally } from "./tally";
import { type Task } from "./tasks";
import { neverChose, personalVote, votesOf, type Votes } from "./votes";

/** What the people with no vote did: choose neither sample, or each as often. */
function undecidedKind({ people, panel }: Tally) {
  const undecided = people.filter((own) => personalVote(own) === null);
  if (panel === "alone" || undecided.every(neverChose)) return "abstained";
  return undecided.some(neverChose) ? "mixed" : "tied";
}

function conclusionOf(
  task: Task,
  { config, alpha, samples }: DiscriminationStudy,
  tally: Tally,
  { counts, unit, analysis }: Votes,
): Message[] {
  const { outcomes, people, panel } = tally;
  const { significant, leader, votes, half, rate, level } = analysis;
  const undecided = counts[2];
  const values = {
    winner: samples[leader].label,
    loser: samples[1 - leader].label,
    attribute: config.directionAttribute,
    people: people.length,
    answers: outcomes.length,
    more: counts[leader],
    fewer: counts[1 - leader],
    undecided: amount(unit, undecided),
    half: amount(unit, half),
    odd: amount(unit, 1),
    adjustedMore: votes[leader],
    adjustedFewer: votes[1 - leader],
    evidence: evidence(analysis, alpha),
    adjusted: half > 0 ? say("discrimination.afterAdjusting") : "",
    rate: percent(rate.value),
    low: percentBeside(rate.interval[0], 0.5),
    high: percentBeside(rate.interval[1], 1),
    level: percent(level),
  };
  const subject = panel === "alone" ? "person" : "panel";
  const claim = task.name === "preferred" ? "preferred" : "eitherStronger";
  const split = undecided === 1 ? "one" : undecided % 2 === 0 ? "even" : "odd";
  const neither = say(`discrimination.undecided.${undecidedKind(tally)}`);
  return [
    say(`claim.${subject}.${claim}.${significant ? "shown" : "notShown"}`, values),
    say(`discrimination.voteCount.${panel}`, {
      ...values,
      evidence: undecided > 0 ? "" : values.evidence,
    }),
    ...(undecided > 0 ? [say(`discrimination.split.${split}`, { ...values, neither })] : []),
    ...(significant ? [] : [say("result.notProofOfSameness")]),
    say(panel === "alone" ? "discrimination.onePerson" : "discrimination.rateEstimate", values),
  ];
}

type Findings = Omit<Report, "verdict" | "tables">;

function decidedFindings(
  task: Task,
  study: DiscriminationStudy,
  tally: Tally,
  cast: Votes,
): Findings {
  const { alpha, samples } = study;
  const { counts, unit, analysis } = cast;
  const { votes, n, leader, rate, level } = analysis;
  const aim = counts[2] > 0 ? "adjusted" : "twoSided";
  const values = { winner: samples[leader].label, counted: say(`tally.${unit}.noun`) };
  const rawCount = tally.panel === "repeats" ? "choseMore" : "choseCount";
  const rateFigure = estimateFigure(
    say(`discrimination.${aim}.rate`, values),
    "result-interval",
    rate,
    level,
    (value) => percentBeside(value, 0.5, 1),
  );
  return {
    lead: {
      label: say(`discrimination.${aim === "adjusted" ? "adjustedCount" : rawCount}`, values),
      count: votes[leader],
      outOf: say(`tally.${unit}.outOf`, { n }),
      share: { ...rate, chance: task.protocol.chance, sample: values.winner },
    },
    conclusion: conclusionOf(task, study, tally, cast),
    cautions: tooFewCautions(analysis, n, aim, unit),
    charts: [
      {
        kind: "bars",
        hint: "result-count",
        title: say(`discrimination.${aim}.chart`, values),
        axis: { title: say(`axis.${unit}`), min: 0, max: n },
        rows: samples.map(({ label }, sample) => ({ label, values: [votes[sample]] })),
        digits: [0],
        marker: criticalMarker(analysis, alpha, aim, unit),
      },
    ],
    // A panel's conclusion gives the rate already.
    figures: [
      ...testFigures(analysis, aim, unit),
      ...(tally.panel === "alone" ? [rateFigure] : []),
    ],
  };
}

/** With no vote for either sample, the adjusted counts would be all adjustment. */
function undecidedFindings({ samples }: DiscriminationStudy, tally: Tally, cast: Votes): Findings {
  const { counts, unit, analysis } = cast;
  const kind = undecidedKind(tally) === "abstained" ? "abstained" : "tied";
  const counted = say(`tally.${unit}.noun`);
  const labels = [...samples.map(({ label }) => label), say(`discrimination.nobody.${kind}.bar`)];
  return {
    lead: {
      label: say(`discrimination.nobody.${kind}.lead`, { counted }),
      count: 0,
      outOf: say(`tally.${unit}.outOf`, { n: counts[2] }),
    },
    conclusion: [say(`discrimination.nobody.${kind}.headline`), say("result.notProofOfSameness")],
    cautions: [],
    charts: [
      {
        kind: "bars",
        title: say("discrimination.twoSided.chart", { counted }),
        axis: { title: say(`axis.${unit}`), min: 0, max: counts[2] },
        rows: labels.map((label, choice) => ({ label, values: [counts[choice]] })),
        digits: [0],
      },
    ],
    figures: testFigures(analysis, "adjusted", unit),
  };
}

/** For the tests that have no right answer: paired preference and two-sided paired difference. */
export function twoSidedReport(task: Task, study: DiscriminationStudy, tally: Tally): Report {
  const { alpha } = study;
  const cast = votesOf(tally, alpha, ({ chosen }) => chosen);
  return {
    verdict: significanceVerdict(cast.analysis.p, alpha),
    ...(cast.counts[0] + cast.counts[1] > 0
      ? decidedFindings(task, study, tally, cast)
      : undecidedFindings(study, tally, cast)),
    tables: [],
  };
}
