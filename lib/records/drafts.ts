import { range } from "@/lib/stats/arrays";
import { withDealtCodes } from "@/lib/study/codes";
import type { CommonStudy, Sample } from "@/lib/study/shapes";
import { HOME_TABLET } from "@/lib/study/shares";
import { asStudy, methodOf, type ConfigOf, type MethodId, type Study } from "@/lib/methods/table";

// What a setup form starts from and works on. None of it is stored until lifecycle.ts takes it.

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
    closedAt: null,
    samples: withDealtCodes(samples, methodOf(method).codesPerSample, seed),
    trays: [],
    tablet: HOME_TABLET,
    shares: [],
    deletedResponses: [],
    handouts: [],
    ballotsOutdated: false,
    history: [],
    createdAt: now,
    updatedAt: now,
  };
}

export function blankStudy(
  method: MethodId,
  origin: Origin,
  defaults: Pick<CommonStudy, "alpha" | "targetPanelists">,
  preset: object = {},
): Study {
  const { sampleCount, defaultConfig, configShape } = methodOf(method);
  return asStudy({
    ...fresh(origin, method, numberedSamples([], sampleCount.min)),
    ...defaults,
    rounds: 1,
    method,
    name: "",
    note: "",
    remarks: "",
    orderMode: "balanced",
    config: configShape.parse({ ...defaultConfig, ...preset }),
  });
}

/** The remarks stay behind, since they tell of the lot and the day of the original. */
export function duplicateOf(study: Study, name: string, origin: Origin): Study {
  return { ...study, ...fresh(origin, study.method, study.samples), name, remarks: "" };
}

/** The study with any choice of these samples to be made again, since they are no longer what was chosen. */
export function withoutChoicesOf(study: Study, samples: readonly number[]): Study {
  const method = methodOf(study.method);
  const config = samples.reduce<ConfigOf>(
    (kept, sample) => method.withoutChoiceOf?.(kept, sample) ?? kept,
    study.config,
  );
  return asStudy({ ...study, config });
}

/** The places that had a name, and now have another. */
export function renamedSamples(before: readonly Sample[], after: readonly Sample[]): number[] {
  return range(Math.min(before.length, after.length)).filter(
    (place) => before[place].label !== "" && before[place].label !== after[place].label,
  );
}

/**
 * The same study under another method, keeping the sample labels and settings that it has room for.
 * `earlier` is the form as it stood before each change of method, so that coming back loses nothing.
 */
export function withMethod(study: Study, method: MethodId, earlier: readonly Study[] = []): Study {
  const [from, to] = [methodOf(study.method), methodOf(method)];
  const typed = "deriveSamples" in from ? [] : study.samples.filter(({ label }) => label !== "");
  const samples = numberedSamples(
    typed.slice(0, to.sampleCount.max).map(({ label }) => label),
    to.sampleCount.min,
  );
  const kin = [...earlier, study]
    .filter((form) => methodOf(form.method).defaultConfig === to.defaultConfig)
    .at(-1);
  const changed = asStudy({
    ...study,
    method,
    config: kin?.config ?? to.defaultConfig,
    rounds: kin?.rounds ?? 1,
    samples: withDealtCodes(samples, to.codesPerSample, study.seed),
  });
  return withoutChoicesOf(changed, renamedSamples(kin?.samples ?? [], samples));
}

/** Codes follow the seed too, so that the same seed gives the same trays. */
export function withSeed(study: Study, seed: number): Study {
  return {
    ...study,
    seed,
    samples: withDealtCodes(study.samples, methodOf(study.method).codesPerSample, seed),
  };
}
