import equal from "fast-deep-equal";
import { range } from "@/lib/stats/arrays";
import { withDealtCodes } from "@/lib/study/codes";
import { NAME_LENGTH, PANELISTS, REMARK_LENGTH, SEEDS } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import {
  checkNames,
  checkNumber,
  checkOptionalText,
  checkText,
  incomplete,
  type Problem,
} from "@/lib/study/problems";
import type { CommonStudy, Sample } from "@/lib/study/shapes";
import { cupsInOrder } from "@/lib/study/trays";
import { asStudy, methodOf, type MethodId, type PanelResponse, type Study } from "./table";

/** What makes a study new. */
export interface Origin {
  id: string;
  seed: number;
  now: string;
}

function numberedSamples(labels: readonly string[], atLeast: number): Sample[] {
  return range(Math.max(atLeast, labels.length)).map((index) => ({
    id: `s${index + 1}`,
    label: labels[index] ?? "",
    codes: [],
  }));
}

function fresh({ id, seed, now }: Origin, method: MethodId, samples: readonly Sample[]) {
  return {
    id,
    seed,
    state: "draft" as const,
    samples: withDealtCodes(samples, methodOf(method).codesPerSample, seed),
    trays: [],
    createdAt: now,
    updatedAt: now,
  };
}

export function blankStudy(
  method: MethodId,
  origin: Origin,
  defaults: Pick<CommonStudy, "alpha" | "targetPanelists">,
): Study {
  const { sampleCount, defaultConfig } = methodOf(method);
  return asStudy({
    ...fresh(origin, method, numberedSamples([], sampleCount.min)),
    ...defaults,
    method,
    name: "",
    note: "",
    orderMode: "balanced",
    config: defaultConfig,
  });
}

/** The same study under another method, keeping the sample labels that it has room for. */
export function withMethod(study: Study, method: MethodId): Study {
  const { sampleCount, codesPerSample, defaultConfig } = methodOf(method);
  const typed =
    "deriveSamples" in methodOf(study.method)
      ? []
      : study.samples.filter(({ label }) => label !== "");
  const samples = numberedSamples(
    typed.slice(0, sampleCount.max).map(({ label }) => label),
    sampleCount.min,
  );
  return asStudy({
    ...study,
    method,
    config: defaultConfig,
    samples: withDealtCodes(samples, codesPerSample, study.seed),
  });
}

/** Codes follow the seed too, so that the same seed gives the same trays. */
export function withSeed(study: Study, seed: number): Study {
  return {
    ...study,
    seed,
    samples: withDealtCodes(study.samples, methodOf(study.method).codesPerSample, seed),
  };
}

export function duplicateOf(study: Study, name: string, origin: Origin): Study {
  return settle({ ...study, ...fresh(origin, study.method, study.samples), name }, [], origin.now);
}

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

/** Everything that keeps a study from being ready. Locked parts are past changing, so they are not checked. */
export function studyProblems(study: Study, locked: boolean): Problem[] {
  const method = methodOf(study.method);
  const open = [
    ...checkText("name", study.name, NAME_LENGTH),
    ...checkNumber("targetPanelists", study.targetPanelists, PANELISTS),
    ...checkOptionalText("note", study.note, REMARK_LENGTH),
  ];
  if (locked) return open.map((problem) => ({ ...problem, refused: true }));
  return [
    ...open,
    ...("deriveSamples" in method ? [] : checkSamples(study)),
    ...method.check(study.config),
    ...checkNumber("seed", study.seed, SEEDS),
  ];
}

/** The study with at least `count` trays. Trays that exist stay as they are. */
export function withTrays(study: Study, count: number): Study {
  if (study.trays.length >= count) return study;
  const added = methodOf(study.method).deal(study, count).slice(study.trays.length);
  return { ...study, trays: [...study.trays, ...added] };
}

function trimmed(study: Study): Study {
  const trim = (_: string, value: unknown) => (typeof value === "string" ? value.trim() : value);
  return JSON.parse(JSON.stringify(study, trim)) as Study;
}

/** An edited study as it will be stored, with its state and trays brought up to date. */
export function settle(
  edited: Study,
  responses: readonly Pick<PanelResponse, "tray">[],
  now: string,
): Study {
  const study = { ...trimmed(edited), updatedAt: now };
  if (responses.length > 0) {
    const count = Math.max(study.targetPanelists, ...responses.map(({ tray }) => tray));
    return withTrays({ ...study, trays: study.trays.slice(0, count) }, count);
  }
  const whole = asStudy({ ...study, ...methodOf(study.method).deriveSamples?.(study), trays: [] });
  if (studyProblems(whole, false).length > 0) return { ...whole, state: "draft" };
  return withTrays(
    { ...whole, state: study.state === "draft" ? "ready" : study.state },
    study.targetPanelists,
  );
}

/** Whether cups poured for `before` would be wrong for `after`. Adding or dropping trays at the end is harmless. */
export function changesTrays(before: Study, after: Study): boolean {
  const shared =
    after.state === "draft"
      ? before.trays.length
      : Math.min(before.trays.length, after.trays.length);
  const poured = ({ trays, samples }: Study) =>
    trays
      .slice(0, shared)
      .map((tray) => cupsInOrder(tray).map(({ code, sample }) => [code, samples[sample].label]));
  return !equal(poured(before), poured(after));
}
