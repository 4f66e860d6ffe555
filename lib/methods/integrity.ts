import equal from "fast-deep-equal";
import { isWholeWithin } from "@/lib/study/limits";
import type { Cup, Tray } from "@/lib/study/shapes";
import { HOME_TABLET, isPart, sharesInForce } from "@/lib/study/shares";
import { codesInOrder, findTray, plannedTrays } from "@/lib/study/trays";
import { responseFits } from "./responses";
import { methodOf, type Study, type StudyRecord } from "./table";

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

function traysAreSound(study: Study): boolean {
  const { samples, trays } = study;
  const method = methodOf(study.method);
  if (!isWholeWithin(samples.length, method.sampleCount)) return false;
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
  if (!traysAreSound(study) || !sharesAreSound(study)) return "design";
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
