import * as z from "zod/mini";
import type { Method } from "@/lib/study/method";
import {
  commonResponseShape,
  commonStudyShape,
  sessionShape,
  type ResponseWith,
  type Session,
  type StudyWith,
} from "@/lib/study/shapes";
import { conjoint } from "./conjoint";
import { discrimination } from "./discrimination";
import { LIKE_REFERENCE, ODD, PREFERRED, STRONGER, type Task } from "./discrimination/tasks";
import { matching } from "./matching";
import { pairedComparison } from "./paired-comparison";
import { qda } from "./qda";
import { ranking } from "./ranking";
import { scoring } from "./scoring";
import { sd } from "./sd";

const METHODS = {
  triangle: discrimination(ODD),
  duo_trio: discrimination(LIKE_REFERENCE),
  paired_difference: discrimination(STRONGER),
  paired_preference: discrimination(PREFERRED),
  ranking,
  scoring,
  paired_comparison: pairedComparison,
  matching,
  sd,
  qda,
  conjoint,
};

type Methods = typeof METHODS;

export type MethodId = keyof Methods;
export type ConfigOf<Id extends MethodId = MethodId> = Methods[Id]["defaultConfig"];
export type ViewOf<Id extends MethodId = MethodId> = ReturnType<Methods[Id]["sheet"]>["view"];
export type Answers = ReturnType<Methods[MethodId]["collect"]>;
export type Study = { [Id in MethodId]: StudyWith<ConfigOf<Id>> & { method: Id } }[MethodId];
export type PanelResponse = ResponseWith<Answers>;

/** A study with everything that belongs to it. */
export interface StudyRecord {
  study: Study;
  sessions: Session[];
  responses: PanelResponse[];
}

export const METHOD_IDS = Object.keys(METHODS) as MethodId[];
export const methodIdShape = z.enum(METHOD_IDS);

/** Pass the result only a study of that method: the types cannot tie the two together. */
export function methodOf(id: MethodId): Method<ConfigOf, Answers, ViewOf> {
  return METHODS[id];
}

/** Null for a method that is not one of the four discrimination tests. */
export function taskOf(id: MethodId): Task | null {
  const method = METHODS[id];
  return "task" in method ? method.task : null;
}

/** The one place where a method's id and its settings are vouched to belong together. */
export function asStudy(study: StudyWith<ConfigOf> & { method: MethodId }): Study {
  return study as Study;
}

/** Building a shape costs more than using it, so each is built once. */
function oncePerMethod<Shape>(build: (id: MethodId) => Shape): (id: MethodId) => Shape {
  const built: Partial<Record<MethodId, Shape>> = {};
  return (id) => (built[id] ??= build(id));
}

export const recordShapeOf = oncePerMethod((id) => {
  const { configShape, answersShape } = methodOf(id);
  const study = z.extend(commonStudyShape, { method: z.literal(id), config: configShape });
  return z.object({
    study: z.pipe(study, z.transform(asStudy)),
    sessions: z.array(sessionShape),
    responses: z.array(z.extend(commonResponseShape, { answers: answersShape })),
  });
});

/** For many studies at once. One alone is checked sooner than this is compiled. */
export const compiledRecordShapeOf = oncePerMethod((id) => z.compile(recordShapeOf(id)));
