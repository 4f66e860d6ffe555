import { blankStudy } from "@/lib/records/drafts";
import { newRecord, withClosed } from "@/lib/records/lifecycle";
import { buildResponse } from "@/lib/records/responses";
import { methodOf } from "@/lib/methods/table";
import { withTrays } from "@/lib/records/tray-plan";
import { range } from "@/lib/stats/arrays";
import { withDealtCodes } from "@/lib/study/codes";
import { derivedId, nameKey } from "@/lib/study/people";
import { seededDraw } from "@/lib/study/random";

export const NOW = "2027-01-06T01:00:00.000Z";

const LABELS = [
  "現行品",
  "減塩品",
  "だし増量",
  "他社品",
  "甘口",
  "濃口",
  "淡口",
  "再仕込み",
  "たまり",
  "白しょうゆ",
];

export const adjectivePairs = (pairs) =>
  pairs.map(([leftAnchor, rightAnchor], index) => ({
    id: `a${index + 1}`,
    leftAnchor,
    rightAnchor,
  }));

export const qdaAttributes = (names) =>
  names.map((name, index) => ({ id: `a${index + 1}`, name, leftAnchor: "", rightAnchor: "" }));

export const factors = (levelsByName) =>
  Object.entries(levelsByName).map(([name, levels], index) => ({
    id: `f${index + 1}`,
    name,
    levels: levels.map((text, level) => ({ id: `l${level + 1}`, text })),
  }));

export const factorsWith = (levelCounts) =>
  factors(
    Object.fromEntries(
      levelCounts.map((count, f) => [`要因${f}`, range(count).map((level) => `水準${f}-${level}`)]),
    ),
  );

const CONFIGS = {
  paired_difference: { directionAttribute: "塩味" },
  ranking: { criterion: "好ましさ" },
  scoring: { criterion: "好ましさ" },
  paired_comparison: { criterion: "好ましさ" },
  sd: {
    attributes: adjectivePairs([
      ["軽い", "重い"],
      ["まろやかな", "とがった"],
      ["素朴な", "上品な"],
      ["弱い", "強い"],
    ]),
  },
  qda: { attributes: qdaAttributes(["塩味", "甘味", "うま味", "酸味", "香ばしさ"]) },
  conjoint: { factors: factors({ 容量: ["200 mL", "500 mL"], 価格: ["198円", "248円", "298円"] }) },
};

/** A ready study. `samples` is a count or a list of labels. */
export function readyStudy(
  method,
  { samples = undefined, config = {}, seed = 1, id = `${method}-${seed}`, ...fields } = {},
) {
  const { sampleCount, codesPerSample } = methodOf(method);
  const blank = blankStudy(method, { id, seed, now: NOW }, { alpha: 0.05, targetPanelists: 12 });
  const labels = Array.isArray(samples)
    ? samples
    : LABELS.slice(0, samples ?? Math.min(4, sampleCount.max));
  const named = labels.map((label, index) => ({ id: `s${index + 1}`, label, codes: [] }));
  return newRecord(
    {
      ...blank,
      name: "しょうゆの比較",
      ...fields,
      samples: withDealtCodes(named, codesPerSample, seed),
      config: { ...blank.config, ...CONFIGS[method], ...config },
    },
    NOW,
  ).study;
}

/** The study after `count` panelists, each of whom marks the sheet as `mark(tray, sheet, panelist)` says. */
export function answeredRecord(ready, count, mark) {
  const study = withTrays({ ...ready, state: "running" }, count);
  const method = methodOf(study.method);
  const session = {
    id: "session",
    studyId: study.id,
    startedAt: NOW,
    endedAt: NOW,
    openedTrays: range(count).map((index) => index + 1),
    desk: { tray: null, label: null, unfinished: false },
    booth: { people: null, openedTrays: [] },
  };
  const responses = study.trays.slice(0, count).map((tray, panelist) =>
    buildResponse(study, {
      id: `r${panelist + 1}`,
      sessionId: session.id,
      source: "tablet",
      tray: tray.number,
      personId: derivedId(`${study.id} ${panelist}`),
      panelistLabel: `P${String(panelist + 1).padStart(2, "0")}`,
      marks: mark(tray, method.sheet(study.config, tray), panelist),
      comment: "",
      submittedAt: new Date(Date.parse(NOW) + panelist * 90_000).toISOString(),
    }),
  );
  return { study, sessions: [session], responses };
}

export const closedRecord = (record) => withClosed(record, true, NOW);

/** The same record, with response i given by `labelOf(i)`: one person of this study for each label. */
export const labelledRecord = (record, labelOf) => ({
  ...record,
  responses: record.responses.map((response, index) => ({
    ...response,
    personId: derivedId(`${record.study.id} ${nameKey(labelOf(index)) || `#${index}`}`),
    panelistLabel: labelOf(index),
  })),
});

/** A roster entry, whose id is the same wherever the name is. */
export const listed = (name, standing = "listed") => ({
  id: derivedId(`roster ${name}`),
  name,
  standing,
  formerIds: [],
});

/** The same record, with response i given by the roster's `listed(nameOf(i))`. */
export const namedRecord = (record, nameOf) => ({
  ...record,
  responses: record.responses.map((response, index) => ({
    ...response,
    personId: listed(nameOf(index)).id,
    panelistLabel: nameOf(index),
  })),
});

/** The cup that a panelist who can tell the samples apart would pick in a triangle or duo-trio test. */
function tellingPlace({ references, cups }) {
  const isAlone = (cup) => cups.filter(({ sample }) => sample === cup.sample).length === 1;
  return cups.findIndex(
    references.length > 0 ? (cup) => cup.sample === references[0].sample : isAlone,
  );
}

/** Answer i picks the right cup where `isRight[i]`. */
export const markedRecord = (ready, isRight) =>
  answeredRecord(ready, isRight.length, (tray, _, index) => [
    [(tellingPlace(tray) + (isRight[index] ? 0 : 1)) % tray.cups.length],
  ]);

/** The first `correct` of `n` panelists pick the right cup. */
export const correctRecord = (ready, correct, n) =>
  markedRecord(
    ready,
    range(n).map((panelist) => panelist < correct),
  );

/** So many choose the first sample, the second, and neither. */
export const votedRecord = (ready, first, second, neither = 0) =>
  answeredRecord(ready, first + second + neither, ({ cups }, _, panelist) => [
    [
      panelist >= first + second
        ? 2
        : cups.findIndex(({ sample }) => sample === (panelist < first ? 0 : 1)),
    ],
  ]);

/**
 * A panel that perceives sample s on scale a as `taste(s, a)`, from 0 to 1, give or take `noise`.
 * It works from the codes on the blind sheet and the cups on the tray, as a person would.
 */
export function tastingRecord(
  ready,
  count,
  { taste = defaultTaste(ready), noise = 0.25, seed = 1 } = {},
) {
  const draw = seededDraw(seed, "panel");
  return answeredRecord(ready, count, (tray, { view }) => {
    const perceive = (code, scale = 0) => {
      const { sample } = [...tray.references, ...tray.cups].find((cup) => cup.code === code);
      return taste(sample, scale) + (noise * (draw(2001) - 1000)) / 1000;
    };
    const onScale = (value, { min, max }) =>
      Math.min(max, Math.max(min, Math.round(min + value * (max - min)))) + 0;
    const ranksOf = (codes) => {
      const values = codes.map((code) => perceive(code));
      const descending = range(codes.length).sort((a, b) => values[b] - values[a]);
      return codes.map((_, place) => descending.indexOf(place) + 1);
    };

    if (view.cards)
      return view.cards.map(({ code }) => [onScale(perceive(code), { min: 1, max: 9 })]);
    if (view.scales)
      return view.codes.map((code) =>
        view.scales.map((_, scale) => onScale(perceive(code, scale), view.bounds)),
      );
    if (view.pairs) {
      const bounds = { min: -view.reach, max: view.reach };
      return view.pairs.map(({ first, second }) => [
        onScale((perceive(first) - perceive(second) + 1) / 2, bounds),
      ]);
    }
    if (view.references) {
      const coded = ranksOf(view.codes);
      return [ranksOf(view.references).map((rank) => coded.indexOf(rank))];
    }
    if (!view.task) return [ranksOf(view.codes)];

    const values = view.codes.map((code) => perceive(code));
    const anchor = view.reference
      ? perceive(view.reference)
      : values.reduce((a, b) => a + b) / values.length;
    const appeal = values.map(
      (value) =>
        ({ odd: Math.abs(value - anchor), likeReference: -Math.abs(value - anchor) })[view.task] ??
        value,
    );
    return [[appeal.indexOf(Math.max(...appeal))]];
  });
}

/** On the first scale, each sample is a step stronger than the one before; other scales vary. */
function defaultTaste({ samples }) {
  return (sample, scale) =>
    scale === 0
      ? 0.2 + (0.6 * sample) / (samples.length - 1)
      : 0.5 + 0.3 * Math.sin(2.3 * sample + 1.7 * scale) * Math.cos(scale);
}

/** 10 samples and 20 attributes: the most that one study can hold. */
export const largestQda = (options = {}) =>
  readyStudy("qda", {
    samples: 10,
    targetPanelists: 200,
    config: { attributes: qdaAttributes(range(20).map((index) => `特性${index + 1}`)) },
    ...options,
  });
