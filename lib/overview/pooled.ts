import { askedOf } from "@/lib/methods/discrimination/questions";
import type { Answer } from "@/lib/methods/discrimination/tally";
import { methodOf, type Study } from "@/lib/methods/table";
import { answersMissing } from "@/lib/records/history";
import type { StudyReport } from "@/lib/records/results";
import { say, type Message, type MessageKey, type Wording } from "@/lib/study/message";
import { isCounted } from "@/lib/study/people";
import { EMPTY_BODY, type ReportBody } from "@/lib/study/report";
import type { Cup } from "@/lib/study/shapes";
import { familyOf, isPart } from "@/lib/study/shares";
import { sameTextKey } from "@/lib/study/typed-text";
import { testOf, type AnsweredTest } from "./answers";
import { nameList } from "./lists";
import { isDoubted, type Row } from "./rows";

/** Beyond so many answers, the chart of chance has columns too thin to see. */
const MOST_CHARTED = 400;
const ASPECTS = ["method", "purpose", "limit", "alpha", "question", "samples"] as const;

export const samplesKey = (labels: readonly string[]) => labels.map(sameTextKey).sort().join("\n");

/** All that must agree, whichever sample was entered first. An aspect that does not apply is left out. */
function designOf(whole: Study): Partial<Record<(typeof ASPECTS)[number], string | number>> {
  const { method, alpha, samples } = whole;
  const common = { method, alpha, samples: samplesKey(samples.map(({ label }) => label)) };
  const test = testOf(whole);
  if (!test) return common;
  const { config } = test.study;
  const purpose = test.task.tail(config);
  const expected =
    test.task.name === "stronger" && purpose !== "both" ? config.expectedSample : null;
  const asked = [
    askedOf(test.task, config)[0].attribute,
    expected === null ? "" : samples[expected].label,
  ];
  return {
    ...common,
    purpose,
    limit: purpose === "lower" ? config.similarityLimit : undefined,
    question: test.task.name === "stronger" ? asked.map(sameTextKey).join("\n") : undefined,
  };
}

function differences(studies: readonly Study[]) {
  const designs = studies.map(designOf);
  return ASPECTS.filter(
    (aspect) => new Set(designs.flatMap((design) => design[aspect] ?? [])).size > 1,
  );
}

/** A study with no answer neither adds to a pool nor stands in its way. */
export const answeredRows = (rows: readonly Row[]) =>
  rows.filter(({ record }) => record.responses.some(isCounted));

/** Why these studies cannot be pooled, if they cannot. */
export function poolingObstacle(rows: readonly Row[]): Message | undefined {
  const studies = answeredRows(rows).map(({ record }) => record.study);
  if (studies.length < 2) return say("overview.unpooled.tooFew");
  const differing = differences(studies).map((aspect): Wording => say(`overview.aspect.${aspect}`));
  if (differing.length > 0) {
    const what = differing.reduce((earlier, later) => say("overview.and", { earlier, later }));
    return say("overview.unpooled.differs", { what });
  }
  if (!testOf(studies[0])) return say("overview.unpooled.method");
  if (studies.some(isPart)) return say("overview.unpooled.part");
  // A copy may have other exclusions and another history, and only the leader knows which is right.
  if (new Set(studies.map(({ id }) => familyOf(id))).size < studies.length)
    return say("overview.unpooled.copy");
  return undefined;
}

/** A test's answers as if its samples had been entered in the order of `first`'s. */
function aligned({ study, answers }: AnsweredTest, first: Study): Answer[] {
  const isSwapped = sameTextKey(study.samples[0].label) !== sameTextKey(first.samples[0].label);
  const swapped = (cups: Cup[]) => cups.map(({ code, sample }) => ({ code, sample: 1 - sample }));
  return answers.map(({ served: { response, tray }, personId }) => ({
    response: { ...response, personId },
    tray: isSwapped
      ? { ...tray, cups: swapped(tray.cups), references: swapped(tray.references) }
      : tray,
  }));
}

function naming(key: MessageKey, studies: readonly Study[]): Message[] {
  return studies.length > 0 ? [say(key, { names: nameList(studies.map(({ name }) => name)) })] : [];
}

/** The usual analysis of all the answers. `others` are studies that were not chosen, and may be of this design. */
export function pooledReport(
  rows: readonly Row[],
  tests: readonly AnsweredTest[],
  others: readonly Study[],
): ReportBody | StudyReport {
  const obstacle = poolingObstacle(rows);
  if (obstacle) return { ...EMPTY_BODY, conclusion: [obstacle] };

  const pooled = tests.filter(({ answers }) => answers.length > 0);
  const first = pooled[0].study;
  const answers = pooled.flatMap((test) => aligned(test, first));
  const report = methodOf(first.method).report(first, answers);

  const those = (holds: (row: Row) => boolean) =>
    answeredRows(rows)
      .filter(holds)
      .map(({ record }) => record.study);
  const needsChecking = (row: Row) => row.report.verdict.label.key === "verdict.needsChecking";
  const unchecked = naming("overview.pooled.needsChecking", those(needsChecking));
  const unfinished = those(
    ({ record }) => record.study.state !== "closed" && answersMissing(record) > 0,
  );
  const families = new Set(pooled.map(({ study }) => familyOf(study.id)));
  const leftOut = others.filter(
    (other) => !families.has(familyOf(other.id)) && differences([first, other]).length === 0,
  );
  const withUnnamed = pooled.filter((test) => test.answers.some(({ person }) => !person));
  const isWithheld = report.verdict.found && unchecked.length > 0;
  return {
    ...report,
    ...(isWithheld && {
      verdict: { found: false, label: say("verdict.needsChecking") },
      conclusion: [say("overview.pooled.withheld")],
    }),
    interim: unfinished.length > 0,
    notes: [
      say("overview.pooled.size", { n: pooled.length }),
      ...(withUnnamed.length > 1 ? [say("overview.pooled.unnamed")] : []),
    ],
    cautions: [
      ...unchecked,
      ...naming("overview.pooled.interim", unfinished),
      ...naming(
        "overview.pooled.doubted",
        those((row) => isDoubted(row) && !needsChecking(row)),
      ),
      ...naming("overview.pooled.leftOut", leftOut),
      ...report.cautions,
    ],
    charts: answers.length > MOST_CHARTED ? [] : report.charts,
  };
}
