import {
  MAX_TRAYS,
  NAME_LENGTH,
  NO_TARGET,
  PANELISTS,
  REMARK_LENGTH,
  ROUNDS,
  SEEDS,
} from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import {
  checkNames,
  checkNumber,
  checkOptionalText,
  checkText,
  incomplete,
  type Problem,
} from "@/lib/study/problems";
import { plannedTrays } from "@/lib/study/trays";
import { methodOf, type Study } from "@/lib/methods/table";

function checkSamples({ samples, method }: Study): Problem[] {
  const codes = samples.flatMap((sample) => sample.codes);
  return [
    ...checkNames(
      "samples",
      samples.map(({ label }) => label),
      methodOf(method).sampleCount,
    ),
    ...(new Set(codes).size < codes.length
      ? [incomplete("samples", say("problem.repeatedCode"))]
      : []),
  ];
}

function checkPlan(study: Study): Problem[] {
  const { rounds, targetPanelists, method } = study;
  const unreadable = [
    ...checkNumber("targetPanelists", targetPanelists, PANELISTS).map((problem) => ({
      ...problem,
      refused: targetPanelists !== NO_TARGET,
    })),
    ...checkNumber("rounds", rounds, methodOf(method).takesRounds ? ROUNDS : { min: 1, max: 1 }),
  ];
  if (unreadable.length > 0 || plannedTrays(study) <= MAX_TRAYS) return unreadable;
  const most = Math.floor(MAX_TRAYS / rounds);
  const message = say("problem.tooManyTrays", { rounds, most, max: MAX_TRAYS });
  return [{ field: "targetPanelists", message, refused: true }];
}

/** Everything that keeps a study from being ready. Locked parts are past changing, so they are not checked. */
export function studyProblems(study: Study, locked: boolean): Problem[] {
  const method = methodOf(study.method);
  const open = [
    ...checkText("name", study.name, NAME_LENGTH),
    ...checkPlan(study),
    ...checkOptionalText("note", study.note, REMARK_LENGTH),
    ...checkOptionalText("remarks", study.remarks, REMARK_LENGTH),
  ];
  if (locked) return open.map((problem) => ({ ...problem, refused: true }));
  return [
    ...open,
    ...("deriveSamples" in method ? [] : checkSamples(study)),
    ...method.check(study.config),
    ...checkNumber("seed", study.seed, SEEDS),
  ];
}
