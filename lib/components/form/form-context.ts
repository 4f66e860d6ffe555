import { createContext, useContext } from "react";
import { phrase } from "@/lib/i18n";
import type { Problem } from "@/lib/study/problems";

/** The problems to show, each beside the field that it names. */
export const ProblemsContext = createContext<readonly Problem[]>([]);

/** How many saves the form has turned down. Each brings its first error into view. */
export const RefusalsContext = createContext(0);

/** True around the fields that a study's responses have locked. */
export const ReadOnlyContext = createContext(false);

export function useProblem(field: string | undefined): string | undefined {
  const problem = useContext(ProblemsContext).find((candidate) => candidate.field === field);
  return problem && phrase(problem.message);
}
