import { say, type Message } from "@/lib/study/message";
import type { AddedQuestion, DiscriminationAnswers, DiscriminationConfig } from "./config";
import { isPaired, type Task } from "./tasks";

export interface Question {
  /** A few words, for a heading. */
  name: Message;
  instruction: Message;
}

export function wordedQuestion(task: Task["name"], attribute: string): Question {
  const kind = task === "preferred" && attribute.trim() !== "" ? "preferredFor" : task;
  return {
    name: say(`question.${kind}`, { attribute }),
    instruction: say(`sheet.${kind}.instruction`, { attribute }),
  };
}

export function addedQuestionsOf(task: Task, config: DiscriminationConfig): AddedQuestion[] {
  return isPaired(task) ? config.addedQuestions : [];
}

/** Everything that a sheet asks, in order. */
export function questionsOf(task: Task, config: DiscriminationConfig): Question[] {
  return [
    wordedQuestion(task.name, task.name === "stronger" ? config.directionAttribute : ""),
    ...addedQuestionsOf(task, config).map((added) => wordedQuestion(added.task, added.attribute)),
  ];
}

/** The code chosen for each question, or null for no preference. */
export function chosenCodes({ chosenCode, addedCodes = [] }: DiscriminationAnswers) {
  return [chosenCode, ...addedCodes];
}
