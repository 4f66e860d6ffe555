import { percent, percentBeside } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Figure, Report } from "@/lib/study/report";
import { significanceVerdict } from "../shared/verdicts";
import { analyseVotes, voteOf, type VoteAnalysis } from "./analysis";
import type { DiscriminationStudy } from "./config";
import {
  criticalMarker,
  estimateFigure,
  evidence,
  testFigures,
  tooFewCautions,
} from "./report-parts";
import { detailTables, type Column } from "./report-tables";
import { amount, countChosen, type Outcome, type Tally, type Unit } from "./tally";
import { takesNoPreference, type Task } from "./tasks";

/** The votes for each sample and for neither, before the undecided are split. */
interface Votes {
  counts: [first: number, second: number, undecided: number];
  unit: Unit;
  analysis: VoteAnalysis;
}

const personalVote = (own: Outcome[]) => voteOf(own.map(({ chosen }) => chosen));

/** Each person has one vote; where there is only one person, each trial has. */
function votesOf({ outcomes, people, panel }: Tally, alpha: number): Votes {
  const cast = panel === "alone" ? outcomes.map(({ chosen }) => chosen) : people.map(personalVote);
  const countOf = (choice: number | null) => cast.filter((vote) => vote === choice).length;
  const counts: Votes["counts"] = [countOf(0), countOf(1), countOf(null)];
  return {
    counts,
    unit: panel === "alone" ? "times" : "people",
    analysis: analyseVotes(alpha, ...counts),
  };
}

function conclusionOf(
  task: Task,
  { config, alpha, samples }: DiscriminationStudy,
  { outcomes, people, panel }: Tally,
  { counts, unit, analysis }: Votes,
): Message[] {
  const { significant, leader, votes, half, share, level } = analysis;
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
    share: percent(share.value),
    low: percentBeside(share.interval[0], 0.5),
    high: percentBeside(share.interval[1], 1),
    level: percent(level),
  };
  const subject = panel === "alone" ? "person" : "panel";
  const claim = task.name === "preferred" ? "preferred" : "eitherStronger";
  const split = undecided === 1 ? "one" : undecided % 2 === 0 ? "even" : "odd";
  const neither = say(panel === "repeats" ? "discrimination.tied" : "discrimination.abstained");
  return [
    say(`claim.${subject}.${claim}.${significant ? "shown" : "notShown"}`, values),
    say(`discrimination.voteCount.${panel}`, {
      ...values,
      evidence: undecided > 0 ? "" : values.evidence,
    }),
    ...(undecided > 0 ? [say(`discrimination.split.${split}`, { ...values, neither })] : []),
    ...(significant ? [] : [say("result.notProofOfSameness")]),
    say(panel === "alone" ? "discrimination.onePerson" : "discrimination.shareEstimate", values),
  ];
}

/** For the tests that have no right answer: paired preference and two-sided paired difference. */
export function twoSidedReport(task: Task, study: DiscriminationStudy, tally: Tally): Report {
  const { config, alpha, samples } = study;
  const cast = votesOf(tally, alpha);
  const { counts, unit, analysis } = cast;
  const { votes, n, leader } = analysis;
  const aim = counts[2] > 0 ? "adjusted" : "twoSided";
  const counted = say(`tally.${unit}.noun`);
  const winner = samples[leader].label;

  const choices = [0, 1, ...(takesNoPreference(task, config) ? [null] : [])];
  const choiceLabel = (choice: number | null) =>
    choice === null ? say("sheet.noPreference") : samples[choice].label;
  const repeats = tally.panel === "repeats";
  const countLabel = (choice: number | null) =>
    repeats && choice === null
      ? say("discrimination.tiedCount")
      : say(`discrimination.${repeats ? "choseMore" : "choseCount"}`, {
          choice: choiceLabel(choice),
          counted,
        });
  const judgedLabel =
    aim === "adjusted"
      ? say("discrimination.adjustedCount", { winner, counted })
      : countLabel(leader);
  const judgedFigure: Figure = {
    label: judgedLabel,
    value: say(`tally.${unit}.part`, { n, part: votes[leader] }),
    hint: "result-count",
  };

  return {
    verdict: significanceVerdict(analysis.p, alpha),
    lead: { label: judgedLabel, count: votes[leader], outOf: say(`tally.${unit}.outOf`, { n }) },
    conclusion: conclusionOf(task, study, tally, cast),
    cautions: tooFewCautions(analysis, n, aim, unit),
    charts: [
      {
        kind: "bars",
        title: say(`discrimination.${aim}.chart`, { counted }),
        axis: { title: say(`axis.${unit}`), min: 0, max: n },
        rows: samples.map(({ label }, sample) => ({ label, values: [votes[sample]] })),
        digits: [0],
        marker: criticalMarker(analysis, alpha, aim, unit),
      },
    ],
    figures: [
      ...(counts[2] > 0 ? [0, 1, null] : choices).map((choice): Figure => ({
        label: countLabel(choice),
        value: amount(unit, counts[choice ?? 2]),
        hint: "result-count",
      })),
      ...(aim === "adjusted" ? [judgedFigure] : []),
      ...testFigures(analysis, aim, unit),
      estimateFigure(
        say(`discrimination.${aim}.share`, { winner }),
        "result-interval",
        analysis.share,
        analysis.level,
        (share) => percentBeside(share, 0.5, 1),
      ),
    ],
    tables: detailTables(
      task,
      study,
      tally,
      choices.map((choice): Column => [choiceLabel(choice), (own) => countChosen(own, choice)]),
      [
        say("discrimination.personalVote"),
        (own) => {
          const vote = personalVote(own);
          return vote === null ? say("discrimination.tie") : samples[vote].label;
        },
      ],
    ),
  };
}
