import * as z from "zod/mini";
import { panelAnova, type PanelAnova } from "@/lib/stats/anova";
import { isolated } from "@/lib/study/bidi";
import { decimal, signed } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { CsvLayout, Method, Served } from "@/lib/study/method";
import { dealOneCupEach } from "@/lib/study/orders";
import type { StudyWith } from "@/lib/study/shapes";
import { judgeTogether, type JointTest } from "./many-tests";
import { marksByCode, marksFit, unblinded } from "./marks-by-code";
import { personMeans } from "./person-means";

// What scoring, SD and QDA share: every sample is rated on each of a set of scales.

const isObject = (value: unknown) => typeof value === "object" && value !== null;

/** Marks by code for each scale, checked in place: z.record would copy every one as a large study opens. */
const answersShape = z.object({
  values: z.custom<Record<string, Record<string, number>>>(
    (values: unknown) => isObject(values) && Object.values(values).every(isObject),
  ),
});

export type RatingAnswers = z.infer<typeof answersShape>;

export interface Scale {
  id: string;
  name: string;
  low: string;
  high: string;
}

/** A page for each code, and on it an item for each scale. */
export interface RatingView {
  codes: string[];
  scales: Scale[];
  bounds: Bounds;
}

type RatingMethod<Config> = Method<Config, RatingAnswers, RatingView>;
type OwnParts = "hint" | "configShape" | "defaultConfig" | "check" | "describe" | "report";

/** The samples on the first scale, then on the second, and so on. */
const marksOf = (scales: readonly Scale[], { response, tray }: Served<RatingAnswers>) =>
  unblinded(
    tray,
    scales.map(({ id }) => response.answers.values[id]),
  );

/** A row for each rating. */
export function ratingsCsv<Config>(
  scalesOf: (config: Config) => Scale[],
): CsvLayout<Config, RatingAnswers> {
  return {
    columns: ["tray", "code", "sample", "attribute", "value"],
    rows({ config, samples }, { response, tray }) {
      const scales = scalesOf(config);
      return tray.cups.flatMap(({ code, sample }) =>
        scales.map(({ id, name }) => [
          tray.number,
          code,
          samples[sample].label,
          name,
          response.answers.values[id][code],
        ]),
      );
    },
  };
}

export function ratingMethod<Config>(
  scalesOf: (config: Config) => Scale[],
  boundsOf: (config: Config) => Bounds,
): Omit<RatingMethod<Config>, OwnParts> {
  function recapGrid({ config, samples }: StudyWith<Config>, served: Served<RatingAnswers>) {
    const scales = scalesOf(config);
    const figure = boundsOf(config).min < 0 ? signed : decimal;
    const marks = marksOf(scales, served);
    return {
      columns: [say("field.samples"), ...scales.map(({ name }) => name)],
      rows: samples.map(({ label }, sample) => [
        label,
        ...scales.map((_, scale) => figure(marks[scale * samples.length + sample], 0)),
      ]),
    };
  }

  return {
    answersShape,
    sampleCount: { min: 2, max: 10 },
    codesPerSample: 1,
    minimumResponses: 2,
    isAnalysable: ({ config }) => scalesOf(config).length > 0,
    deal: dealOneCupEach,
    sheet(config, { cups }) {
      const scales = scalesOf(config);
      return {
        view: { codes: cups.map((cup) => cup.code), scales, bounds: boundsOf(config) },
        pageSizes: cups.map(() => scales.length),
      };
    },
    collect: (config, tray, pages) => ({
      values: Object.fromEntries(
        scalesOf(config).map(({ id }, item) => [
          id,
          marksByCode(
            tray,
            pages.map((page) => page[item]),
          ),
        ]),
      ),
    }),
    fits(config, tray, { values }) {
      const scales = scalesOf(config);
      const bounds = boundsOf(config);
      return (
        Object.keys(values).length === scales.length &&
        scales.every(({ id }) => marksFit(tray, values[id], bounds))
      );
    },
    recap(study, served) {
      const names = scalesOf(study.config).map(({ name }) => isolated(name));
      return recapGrid(study, served).rows.map(([name, ...marks]) =>
        say("recap.entry", {
          name,
          value: marks.map((mark, scale) => `${names[scale]} ${mark}`).join(" / "),
        }),
      );
    },
    recapGrid,
    ...ratingsCsv(scalesOf),
  };
}

export function analyseScales(
  scales: readonly Scale[],
  counted: readonly Served<RatingAnswers>[],
): PanelAnova[] {
  const people = personMeans(counted, (served) => marksOf(scales, served));
  const k = people[0].length / scales.length;
  return scales.map((_, scale) => panelAnova(people, scale * k, k));
}

export interface ScaleResult extends JointTest {
  scale: Scale;
}

/** Each scale's analysis, judged with allowance for the number of scales. */
export function judgeScales(
  scales: readonly Scale[],
  counted: readonly Served<RatingAnswers>[],
  alpha: number,
): ScaleResult[] {
  return judgeTogether(analyseScales(scales, counted), alpha).map((test, index) => ({
    ...test,
    scale: scales[index],
  }));
}
