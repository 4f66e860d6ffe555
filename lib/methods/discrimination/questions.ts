import { say, type Message } from "@/lib/study/message";
import { checkDistinct, checkOptionalText, checkText, type Problem } from "@/lib/study/problems";
import { trimmed } from "@/lib/study/typed-text";
import type { AddedQuestion, DiscriminationAnswers, DiscriminationConfig } from "./config";
import { isPaired, type Task } from "./tasks";

interface Asked {
  task: Task["name"];
  attribute: string;
}

export interface Question {
  /** A few words, for a heading. */
  name: Message;
  instruction: Message;
}

export function worded({ task, attribute }: Asked): Question {
  const kind = task === "preferred" && trimmed(attribute) !== "" ? "preferredFor" : task;
  return {
    name: say(`question.${kind}`, { attribute }),
    instruction: say(`sheet.${kind}.instruction`, { attribute }),
  };
}

export function addedQuestionsOf(task: Task, config: DiscriminationConfig): AddedQuestion[] {
  return isPaired(task) ? config.addedQuestions : [];
}

/** Everything that a sheet asks, in order. */
export function askedOf(task: Task, config: DiscriminationConfig): Asked[] {
  const attribute = task.name === "stronger" ? config.directionAttribute : "";
  return [{ task: task.name, attribute }, ...addedQuestionsOf(task, config)];
}

/** Under `questions.1` and on, since the first question is `questions.0`. */
export function checkQuestions(task: Task, config: DiscriminationConfig): Problem[] {
  const asked = askedOf(task, config);
  const unnamed = (one: Asked) => one.task === "stronger" && trimmed(one.attribute) === "";
  return [
    ...addedQuestionsOf(task, config).flatMap((added, index) =>
      (added.task === "stronger" ? checkText : checkOptionalText)(
        `questions.${index + 1}`,
        added.attribute,
      ),
    ),
    ...checkDistinct(
      "questions",
      asked.map((one) => (unnamed(one) ? "" : `${one.task}:${trimmed(one.attribute)}`)),
    ).map((problem) => ({ ...problem, message: say("problem.repeatedQuestion") })),
  ];
}

/** The code chosen for each question, or null for no preference. */
export function chosenCodes({ chosenCode, addedCodes = [] }: DiscriminationAnswers) {
  return [chosenCode, ...addedCodes];
}
