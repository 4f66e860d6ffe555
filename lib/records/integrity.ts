import equal from "fast-deep-equal";
import { isWholeWithin, LABEL_LENGTH } from "@/lib/study/limits";
import type { MessageKey } from "@/lib/study/message";
import { lengthFault } from "@/lib/study/problems";
import type { Cup, Tray } from "@/lib/study/shapes";
import { HOME_TABLET, isPart, sharesInForce } from "@/lib/study/shares";
import { codesInOrder, findTray, plannedTrays } from "@/lib/study/trays";
import { studyProblems } from "./readiness";
import { responseFits } from "./responses";
import { methodOf, type Study, type StudyRecord } from "@/lib/methods/table";

const allDistinct = (values: readonly string[]) => new Set(values).size === values.length;
const samplesIn = (cups: readonly Cup[]) =>
  [...new Set(cups.map((cup) => cup.sample))].sort((a, b) => a - b);

/** What all trays of a study have in common, whatever their order and codes. */
function makeUp({ references, cups, pairs }: Tray) {
  return {
    references: references.length,
    referenceSamples: samplesIn(references).length,
    cups: cups.length,
    samples: samplesIn(cups),
    pairs: pairs.map((pair) => String([...pair].sort())).sort(),
  };
}

/** Whether every list of things with ids, at any depth, has each id once. */
function idsAreDistinct(value: unknown): boolean {
  if (typeof value !== "object" || value === null) return true;
  const items: unknown[] = Object.values(value);
  const ids = items.flatMap((item) => (item as { id?: string } | null)?.id ?? []);
  return (!Array.isArray(value) || allDistinct(ids)) && items.every(idsAreDistinct);
}

/** What counts as an empty or repeated name has grown stricter since the first release, and must hide no old study. */
const LENIENT: MessageKey[] = ["problem.required", "problem.repeated"];
/** A conjoint profile is labelled with all six of its levels. */
const LONGEST_SAMPLE_LABEL = 7 * LABEL_LENGTH;

function couldBeSaved(study: Study): boolean {
  return (
    isWholeWithin(study.samples.length, methodOf(study.method).sampleCount) &&
    idsAreDistinct([study.samples, study.config]) &&
    study.samples.every(({ label }) => !lengthFault(label, LONGEST_SAMPLE_LABEL)) &&
    studyProblems(study, false).every(
      ({ refused, message }) =>
        !refused && (study.state === "draft" || LENIENT.includes(message.key)),
    )
  );
}

function traysAreSound(study: Study): boolean {
  const { samples, trays } = study;
  const method = methodOf(study.method);
  if (samples.some(({ codes }) => codes.length !== method.codesPerSample)) return false;
  if (study.state === "draft") return trays.length === 0;

  const expected = makeUp(method.deal(study, 1)[0]);
  const isSound = (tray: Tray, index: number) =>
    tray.number === index + 1 &&
    allDistinct(codesInOrder(tray)) &&
    allDistinct(tray.pairs.map(String)) &&
    tray.references.every(({ sample }) => sample < samples.length) &&
    equal(makeUp(tray), expected);
  return (
    (study.state === "closed") === (study.closedAt !== null) &&
    trays.length >= plannedTrays(study) &&
    trays.every(isSound) &&
    (method.isAnalysable?.(study) ?? true)
  );
}

function sharesAreSound(study: Study): boolean {
  const inForce = sharesInForce(study);
  const numbers = inForce.flatMap(({ trays }) => trays);
  return (
    new Set(numbers).size === numbers.length &&
    study.shares.every(
      ({ tablet, trays }) =>
        tablet > HOME_TABLET && trays.every((number) => findTray(study, number)),
    ) &&
    (!isPart(study) ||
      inForce.some(({ tablet, trays }) => tablet === study.tablet && trays.length > 0))
  );
}

/** What is wrong with a well-shaped record from outside, if anything. */
export function recordFault(record: StudyRecord): "design" | "answers" | null {
  const { study, sessions, responses } = record;
  if (!couldBeSaved(study) || !traysAreSound(study) || !sharesAreSound(study)) return "design";
  const sessionIds = new Set(sessions.map(({ id }) => id));
  const fits =
    sessionIds.size === sessions.length &&
    allDistinct(responses.map(({ id }) => id)) &&
    sessions.every(({ studyId }) => studyId === study.id) &&
    responses.every(
      (response) => sessionIds.has(response.sessionId) && responseFits(study, response),
    );
  return fits ? null : "answers";
}
