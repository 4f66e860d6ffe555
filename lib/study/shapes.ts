import * as z from "zod/mini";
import { ALPHAS, MAX_TRAYS, PANELISTS, ROUNDS, SEEDS, type Bounds } from "./limits";

// These shapes are structural. Whether a study is ready to run is a separate
// check, so that drafts can be stored and a tighter rule never hides old data.

export const wholeNumberShape = ({ min, max }: Bounds) => z.int().check(z.gte(min), z.lte(max));
export const listShape = <Item extends z.ZodMiniType>(item: Item, { max }: Bounds) =>
  z.array(item).check(z.maxLength(max));
export const indexShape = z.int().check(z.gte(0));
export const idShape = z.string().check(z.regex(/^[\w~-]{1,100}$/));
export const timeShape = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((time) => new Date(time).toISOString()),
);
export const alphaShape = z.literal(ALPHAS);
const codeShape = z.string().check(z.regex(/^[1-9]\d\d$/));

/**
 * A number for each code; the method checks the numbers against the tray. z.record would copy it
 * key by key, and V8 backs an object built from keys like "873" with an array that long.
 */
export const numbersByCodeShape = z.custom<Record<string, number>>(
  (value: unknown) => typeof value === "object" && value !== null,
);

const sampleShape = z.object({ id: idShape, label: z.string(), codes: z.array(codeShape) });

const trayShape = z.object({
  number: wholeNumberShape({ min: 1, max: MAX_TRAYS }),
  /** Cups marked with a letter, which stand first and cannot be chosen. */
  references: z.array(z.object({ code: z.string().check(z.regex(/^[A-Z]$/)), sample: indexShape })),
  /** Left to right. `sample` is a position in the study's samples. */
  cups: z.array(z.object({ code: codeShape, sample: indexShape })),
  /** Positions in `cups`, in the order that they are compared. */
  pairs: z.array(z.tuple([indexShape, indexShape])),
});

/** Trays handed to another tablet. One that was taken back stays listed, as its answers may yet arrive. */
const shareShape = z.object({
  tablet: indexShape,
  trays: z.array(indexShape),
  takenBack: z.boolean(),
});

/** How often a side of a response was changed, and whether on this tablet. A merge goes by these. */
const editShape = z.optional(z.object({ count: indexShape, here: z.boolean() }));

export const commonStudyShape = z.object({
  id: idShape,
  name: z.string(),
  state: z.enum(["draft", "ready", "running", "closed"]),
  /** Kept apart from the state, so that a closed study stays closed through a spell as a draft. */
  closedAt: z.nullable(timeShape),
  alpha: alphaShape,
  targetPanelists: wholeNumberShape(PANELISTS),
  /** The target as it stood at the first response. */
  firstTarget: wholeNumberShape(PANELISTS),
  /** Trays for each person. */
  rounds: wholeNumberShape(ROUNDS),
  orderMode: z.enum(["balanced", "random"]),
  seed: wholeNumberShape(SEEDS),
  /** For panelists. */
  note: z.string(),
  /** For the record, and never shown to a panelist. */
  remarks: z.string(),
  samples: z.array(sampleShape),
  trays: z.array(trayShape),
  /** 1 where the study is whole; any other number holds only that tablet's share. */
  tablet: indexShape,
  shares: z.array(shareShape),
  /** Ids alone, so that no file can bring a deleted response back. */
  deletedResponses: z.array(idShape),
  createdAt: timeShape,
  updatedAt: timeShape,
});

export const sessionShape = z.object({
  id: idShape,
  studyId: idShape,
  startedAt: timeShape,
  endedAt: z.nullable(timeShape),
  /** The trays whose sheets were opened, each once, the latest last. */
  openedTrays: z.array(indexShape),
  /** What the leader has picked and typed for the next sheet; null leaves it to the app. */
  desk: z.object({ tray: z.nullable(indexShape), label: z.nullable(z.string()) }),
});

export const commonResponseShape = z.object({
  id: idShape,
  studyId: idShape,
  sessionId: idShape,
  source: z.enum(["tablet", "paper"]),
  tray: indexShape,
  panelistLabel: z.string(),
  presentation: z.array(z.string()),
  comment: z.string(),
  excluded: z.boolean(),
  excludeReason: z.string(),
  submittedAt: timeShape,
  edits: z.object({ label: editShape, exclusion: editShape, content: editShape }),
});

export type Sample = z.infer<typeof sampleShape>;
export type Tray = z.infer<typeof trayShape>;
export type Cup = Tray["cups"][number];
export type Session = z.infer<typeof sessionShape>;
export type Share = z.infer<typeof shareShape>;
export type Desk = Session["desk"];
export type CommonStudy = z.infer<typeof commonStudyShape>;
export type CommonResponse = z.infer<typeof commonResponseShape>;
export type StudyState = CommonStudy["state"];
export type StudyWith<Config> = CommonStudy & { config: Config };
export type ResponseWith<Answers> = CommonResponse & { answers: Answers };
