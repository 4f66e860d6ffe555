import { localTime } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Method } from "@/lib/study/method";
import { codesInOrder } from "@/lib/study/trays";
import { withAddedQuestions } from "./added-report";
import {
  answersShape,
  configShape,
  defaultConfig,
  type DiscriminationAnswers,
  type DiscriminationConfig,
} from "./config";
import { codingOf, dealTrays, trayOrderName } from "./deal";
import { oneSidedReport } from "./one-sided-report";
import { neededAtPlan } from "./planning";
import {
  addedQuestionsOf,
  askedOf,
  checkQuestions,
  chosenCodes,
  worded,
  type Question,
} from "./questions";
import { describeChoice, detailTables } from "./report-tables";
import { outcome, tallyOf } from "./tally";
import { takesNoPreference, type Task } from "./tasks";
import { twoSidedReport } from "./two-sided-report";

/**
 * The first question is on a page of its own, and any added ones are the items of a second.
 * A mark is a position in `codes`, or the position past them for no preference.
 */
export interface DiscriminationView {
  task: Task["name"];
  reference: string | null;
  codes: string[];
  /** For every question alike. */
  offersNoPreference: boolean;
  /** The first included. */
  questions: Question[];
}

/** The marks that gave a stored answer, one for each question. */
export function marksOf({ codes }: DiscriminationView, answers: DiscriminationAnswers): number[] {
  return chosenCodes(answers).map((code) => (code === null ? codes.length : codes.indexOf(code)));
}

/** One for each question, as marks[page][item]. */
export function onPages<Item>([first, ...added]: readonly Item[]): Item[][] {
  return added.length > 0 ? [[first], added] : [[first]];
}

export function discrimination(
  task: Task,
): Method<DiscriminationConfig, DiscriminationAnswers, DiscriminationView> & { task: Task } {
  return {
    task,
    hint: task.hint,
    configShape,
    answersShape,
    defaultConfig,
    sampleCount: { min: 2, max: 2 },
    codesPerSample: task.codesPerSample,
    minimumResponses: 2,
    poolsSheets: true,
    takesRounds: true,
    takesBallots: true,

    check: (config) => [...(task.check?.(config) ?? []), ...checkQuestions(task, config)],
    withoutChoiceOf: (config, sample) => ({
      ...config,
      expectedSample: config.expectedSample === sample ? null : config.expectedSample,
      constantReference:
        config.constantReference === sample ? "undecided" : config.constantReference,
    }),
    isAnalysable: ({ config, trays }) =>
      task.tail(config) === "both" ||
      trays.every((tray) => task.rightSample(config, tray) !== null),
    describe: (study) => [
      ...task.describe(study),
      ...addedQuestionsOf(task, study.config).map((question, index) => ({
        label: say("added.numbered", { n: index + 2 }),
        value: worded(question).name,
      })),
      { label: say("field.codes"), value: say(`option.${codingOf(study)}`) },
    ],
    deal: (study, count) => dealTrays(task, study, count),

    sheet(config, tray) {
      const questions = askedOf(task, config).map(worded);
      return {
        view: {
          task: task.name,
          reference: tray.references.at(0)?.code ?? null,
          codes: tray.cups.map((cup) => cup.code),
          offersNoPreference: takesNoPreference(task, config),
          questions,
        },
        pageSizes: onPages(questions).map((page) => page.length),
        takesComment: true,
      };
    },
    collect(_, { cups }, marks) {
      const [chosenCode, ...addedCodes] = marks
        .flat()
        .map((mark) => (mark === cups.length ? null : cups[mark].code));
      return addedCodes.length > 0 ? { chosenCode, addedCodes } : { chosenCode };
    },
    fits(config, { cups }, answers) {
      const codes = chosenCodes(answers);
      return (
        codes.length === 1 + addedQuestionsOf(task, config).length &&
        codes.every((code) =>
          code === null ? takesNoPreference(task, config) : cups.some((cup) => cup.code === code),
        )
      );
    },

    report(study, counted) {
      const report = task.tail(study.config) === "both" ? twoSidedReport : oneSidedReport;
      const tally = tallyOf(task, study.config, counted);
      return withAddedQuestions(report(task, study, tally), task, study, tally);
    },
    breakdown: (study, counted) => detailTables(task, study, tallyOf(task, study.config, counted)),
    neededAtPlan: (study) => neededAtPlan(task, study),
    recap(study, served) {
      const answer = outcome(task, study.config, served);
      const added = addedQuestionsOf(task, study.config).map((question, index) => {
        const chosen = answer.added[index];
        const value = chosen === null ? say("sheet.noPreference") : study.samples[chosen].label;
        return say("recap.entry", { name: worded(question).name, value });
      });
      return [describeChoice(study, answer), ...added];
    },
    isRight: ({ config }, served) => outcome(task, config, served).correct,
    columns: [
      "tray",
      "order",
      "codes",
      "chosen_code",
      "chosen_sample",
      "correct",
      "comment",
      "submitted_at",
    ],
    lastColumns: ({ config }) => [
      "source",
      // Each holds the sample chosen, under a name such as q2_stronger_甘味.
      ...addedQuestionsOf(task, config).map((added, index) =>
        [`q${index + 2}`, added.task, added.attribute].filter((part) => part !== "").join("_"),
      ),
    ],
    rows(study, served) {
      const { response, tray } = served;
      const { chosen, added, correct } = outcome(task, study.config, served);
      const labelOf = (sample: number | null) =>
        sample === null ? "" : study.samples[sample].label;
      return [
        [
          tray.number,
          trayOrderName(tray),
          codesInOrder(tray).join(" "),
          response.answers.chosenCode ?? "",
          labelOf(chosen),
          correct === null ? "" : Number(correct),
          response.comment,
          localTime(response.submittedAt),
          response.source,
          ...added.map(labelOf),
        ],
      ];
    },
  };
}
