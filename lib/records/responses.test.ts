import { constantFrom, nat } from "fast-check";
import { forAll } from "@/test/support/properties";
import { NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { recordFault } from "./integrity";
import { buildResponse } from "./responses";
import { METHOD_IDS, methodOf } from "@/lib/methods/table";

const build = (study, marks, fields = {}) =>
  buildResponse(study, {
    id: "r",
    sessionId: "session",
    source: "tablet",
    tray: 1,
    personId: "sato",
    panelistLabel: "佐藤",
    marks,
    comment: "",
    submittedAt: NOW,
    ...fields,
  });

test.each([
  ["ranking", [[1, 2, 3, 44]]],
  ["ranking", [[1, 2, 2, 4]]],
  ["ranking", [[1, 2, 3, 4, 5]]],
  ["triangle", [[3]]],
  ["triangle", [[-1]]],
  ["triangle", [[0], [1]]],
  ["paired_preference", [[2]]],
  ["matching", [[0, 0, 1, 2]]],
  ["scoring", [[1], [2], [3], [10]]],
])("%s refuses the marks %j", (method, marks) =>
  expect(() => build(readyStudy(method), marks)).toThrow(),
);

test.each([
  { tray: 0 },
  { tray: 13 },
  { panelistLabel: "名".repeat(41) },
  { comment: "長".repeat(501) },
])("a sound answer is refused with %j", (fields) => {
  expect(build(readyStudy("triangle"), [[0]]).panelistLabel).toBe("佐藤");
  expect(() => build(readyStudy("triangle"), [[0]], fields)).toThrow(RangeError);
});

test.each(METHOD_IDS)("whatever %s response is built, a backup would take it", (method) => {
  const record = tastingRecord(readyStudy(method), 0);
  const { study } = record;
  const { pageSizes, exclusive } = methodOf(method).sheet(study.config, study.trays[0]);
  let built = 0;
  forAll(nat(), constantFrom(null, null, -4, -1, 0, 1, 2, 1.5, 44, 101, NaN), (place, stray) => {
    const marks = pageSizes.map((size) =>
      Array.from({ length: size }, (_, item) => (exclusive ? item + (place % 2) : 1)),
    );
    if (stray !== null) marks[place % marks.length][0] = stray;
    let response;
    try {
      response = build(study, marks);
    } catch {
      return;
    }
    built++;
    expect(
      recordFault(JSON.parse(JSON.stringify({ ...record, responses: [response] }))),
    ).toBeNull();
  });
  expect(built).toBeGreaterThan(0);
});
