import { localTime } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Method } from "@/lib/study/method";
import { codesInOrder } from "@/lib/study/trays";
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
import { addedQuestionsOf, chosenCodes, questionsOf, type Question } from "./questions";
import { describeChoice } from "./report-tables";
import { outcome, tallyOf } from "./tally";
import { takesNoPreference, type Task } from "./tasks";
import { twoSidedReport } from "./two-sided-report";

/**
 * The first question is on a page of its own, and any added ones are the items of a second.
 * A mark is a position in `codes`, or the position past them for no preference.
 */
export interface DiscriminationView {
  task: Task["name"];
  attribute: string;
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
): Method<DiscriminationConfig, DiscriminationAnswers, DiscriminationView> {
  return {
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

    check: (config) => task.check?.(config) ?? [],
    isAnalysable: ({ config, trays }) =>
      task.tail(config) === "both" ||
      trays.every((tray) => task.rightSample(config, tray) !== null),
    describe: (study) => [
      ...task.describe(study),
      { label: say("field.codes"), value: say(`option.${codingOf(study)}`) },
    ],
    deal: (study, count) => dealTrays(task, study, count),

    sheet(config, tray) {
      const questions = questionsOf(task, config);
      return {
        view: {
          task: task.name,
          attribute: config.directionAttribute,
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
      return report(task, study, tallyOf(task, study.config, counted));
    },
    neededAtPlan: (study) => neededAtPlan(task, study),
    recap: (study, served) => [describeChoice(study, outcome(task, study.config, served))],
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
    lastColumns: () => ["source"],
    rows(study, served) {
      const { response, tray } = served;
      const { chosen, correct } = outcome(task, study.config, served);
      return [
        [
          tray.number,
          trayOrderName(tray),
          codesInOrder(tray).join(" "),
          response.answers.chosenCode ?? "",
          chosen === null ? "" : study.samples[chosen].label,
          correct === null ? "" : Number(correct),
          response.comment,
          localTime(response.submittedAt),
          response.source,
        ],
      ];
    },
  };
}
