import { dividedChoiceP } from "@/lib/stats/divided-panels";
import { decimal, percent, percentBeside, pFigure } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { Figure, Report } from "@/lib/study/report";
import { analyseCorrect, personalP, type CorrectAnalysis, type Estimate } from "./analysis";
import type { DiscriminationStudy } from "./config";
import {
  differenceWords,
  dividedWords,
  lowCountCautions,
  onePersonSimilarityWords,
  similarityWords,
} from "./one-sided-words";
import {
  criticalMarker,
  estimateFigure,
  evidence,
  testFigures,
  tooFewCautions,
} from "./report-parts";
import { detailTables } from "./report-tables";
import { amount, countCorrect, type Tally } from "./tally";
import type { Task } from "./tasks";

const formatShare = (share: number) => percent(share, 1);
const formatDPrime = (value: number) =>
  Number.isFinite(value) ? decimal(value) : say("result.unbounded");

function estimateFigures(analysis: CorrectAnalysis, { panel }: Tally, nullPd: number): Figure[] {
  const { share, pd, dPrime, level, belowChance } = analysis;
  const formatPd = (value: number) => percentBeside(value, nullPd, 1);
  // An interval that stops at chance has little or no width for a count below it.
  const fromChanceUp = (
    label: Message,
    hint: Figure["hint"],
    estimate: Estimate,
    format: (value: number) => Wording,
  ): Figure =>
    belowChance
      ? { label, hint, value: say("discrimination.noInterval", { value: format(estimate.value) }) }
      : estimateFigure(label, hint, estimate, level, format);
  const shareFigure = [say("discrimination.correctShare"), "result-interval", share] as const;
  return [
    panel === "repeats"
      ? fromChanceUp(...shareFigure, formatShare)
      : estimateFigure(...shareFigure, level, formatShare),
    ...(panel === "alone"
      ? []
      : [fromChanceUp(say("discrimination.pd"), "result-pd", pd, formatPd)]),
    fromChanceUp(say("discrimination.dPrime"), "result-d-prime", dPrime, formatDPrime),
  ];
}

/** People can steadily disagree on which is the stronger, though not on which is the odd one or the match. */
function dividedP(task: Task, { panel, people }: Tally): number | null {
  if (task.name !== "stronger" || panel !== "repeats") return null;
  return dividedChoiceP(
    people.map((own) => ({ right: countCorrect(own), wrong: own.length - countCorrect(own) })),
  );
}

/** For the tests that have a right answer: triangle, duo-trio and one-sided paired difference. */
export function oneSidedReport(task: Task, study: DiscriminationStudy, tally: Tally): Report {
  const { alpha } = study;
  const { outcomes, people, panel } = tally;
  const n = outcomes.length;
  const correct = countCorrect(outcomes);
  const unit = panel === "once" ? "people" : "times";
  const alone = panel === "alone";

  // One person's trials are independent of each other, and can show a difference only.
  const config = alone ? { ...study.config, purpose: "difference" as const } : study.config;
  const trials = alone ? outcomes.map(() => 1) : people.map((own) => own.length);
  const analysis = analyseCorrect(task, config, alpha, correct, trials);
  const aim = task.tail(config) === "lower" ? "similarity" : "difference";
  const pDivided = analysis.significant ? dividedP(task, tally) : null;
  const overturnedBy = pDivided !== null && pDivided > alpha ? pDivided : null;
  const words =
    aim === "similarity"
      ? similarityWords(study, analysis)
      : overturnedBy !== null
        ? dividedWords(study, overturnedBy)
        : differenceWords(task, study, analysis, { alone, wrong: amount(unit, n - correct) });
  const { verdict, headline, size } =
    alone && task.tail(study.config) === "lower" ? onePersonSimilarityWords(words) : words;
  const marker = criticalMarker(analysis, alpha, aim, unit);
  const correctTotal = say("discrimination.correctTotal");

  return {
    verdict,
    lead: { label: correctTotal, count: correct, outOf: say(`tally.${unit}.outOf`, { n }) },
    conclusion: [
      headline,
      say(`discrimination.correctCount.${panel}`, {
        people: people.length,
        n,
        correct,
        evidence: evidence(analysis, alpha),
      }),
      ...size,
    ],
    cautions: [...tooFewCautions(analysis, n, aim, unit), ...lowCountCautions(task, analysis)],
    charts: [
      {
        kind: "bars",
        title: say("discrimination.correctChart"),
        axis: { title: say(`axis.${unit}`), min: 0, max: n },
        rows: [
          { label: say("discrimination.correct"), values: [correct] },
          { label: say("discrimination.wrong"), values: [n - correct], hollow: true },
        ],
        digits: [0],
        marker: marker && { ...marker, firstRowOnly: true },
      },
    ],
    figures: [
      {
        label: correctTotal,
        value: say(`tally.${unit}.part`, { n, part: correct }),
        hint: "result-count",
      },
      ...testFigures(analysis, aim, unit),
      ...estimateFigures(analysis, tally, aim === "similarity" ? config.similarityLimit / 100 : 0),
    ],
    tables: detailTables(
      task,
      study,
      tally,
      [[correctTotal, countCorrect]],
      [
        say("discrimination.personalP"),
        (own) => pFigure(personalP(task, countCorrect(own), own.length)),
      ],
    ),
  };
}
