import { phraseOf } from "@/lib/i18n";
import type { StudySummary } from "@/lib/storage/repositories";
import { toTheDay } from "@/lib/study/times";
import { searchKey } from "@/lib/study/typed-text";

/** 三点 finds 3点, and 2027/1/6 or 1月6日 finds 2027-01-06. */
const folded = (text: string) =>
  searchKey(text)
    .replace(/[一二三](?=[点対])/g, (numeral) => String("一二三".indexOf(numeral) + 1))
    .replace(/(\d)[-/.年月]0?(?=\d)/g, "$1/")
    .replace(/(^|\s)0(?=\d[/月])/g, "$1")
    .replace(/(\d)[年月]/g, "$1/")
    .replace(/(\/\d+)日/g, "$1");

/** Rows keep their identity, so each is folded once. */
const texts = new WeakMap<StudySummary, string>();

function textOf(study: StudySummary): string {
  const { name, sampleLabels, method, state, verdict, createdAt } = study;
  const words = [
    `method.${method}.name`,
    `method.${method}.summary`,
    `state.${state}`,
    ...(verdict ? [verdict] : []),
  ] as const;
  const text =
    texts.get(study) ??
    folded(
      [name, sampleLabels, toTheDay(createdAt), ...words.map((key) => phraseOf(key))].join(" "),
    );
  texts.set(study, text);
  return text;
}

export function studiesMatching(studies: StudySummary[], query: string): StudySummary[] {
  const words = folded(query).split(/\s+/);
  return query === ""
    ? studies
    : studies.filter((study) => words.every((word) => textOf(study).includes(word)));
}
