import { range } from "@/lib/stats/arrays";
import { readyStudy } from "@/test/support/studies";
import { labelPage } from "./label-page";
import { studyMark } from "./study-mark";

const study = readyStudy("triangle");

test("every cup label carries the study's one mark", () => {
  expect(studyMark(study)).toMatch(/^\p{So}{4}$/u);
  expect(labelPage(study, study.trays).html).toContain(`p::after { content: "${studyMark(study)}"`);
});

test("no mark has an odd one out", () => {
  for (const mark of range(50).map((seed) => studyMark({ ...study, seed }))) {
    expect(new Set(mark).size).toBe(4);
    expect(mark).toMatch(/^([●▲▼■◆★]+|[○△▽□◇☆]+)$/);
  }
});

test("a mark outlives renaming and copying", () => {
  expect(studyMark({ ...study, id: "copy", name: "別名" })).toBe(studyMark(study));
});

test.each([
  ["another seed", (seed) => ({ seed })],
  ["the same seed, made later", (n) => ({ createdAt: new Date(n * 60_000).toISOString() })],
])("studies with %s seldom share a mark", (_, change) => {
  const marks = new Set(range(50).map((n) => studyMark({ ...study, ...change(n) })));
  expect(marks.size).toBeGreaterThan(45);
});
