import * as z from "zod/mini";
import { ALPHAS, MAX_TRAYS, NO_TARGET, PANELISTS, ROUNDS, SEEDS, type Bounds } from "./limits";

// These shapes are structural. Whether a study is ready to run is a separate
// check, so that drafts can be stored and a tighter rule never hides old data.

export const wholeNumberShape = ({ min, max }: Bounds) => z.int().check(z.gte(min), z.lte(max));
export const listShape = <Item extends z.ZodMiniType>(item: Item, { max }: Bounds) =>
  z.array(item).check(z.maxLength(max));
export const indexShape = z.int().check(z.gte(0));
export const idShape = z.string().check(z.regex(/^[\w~-]{1,100}$/));
/** In UTC to the millisecond, as the app writes it, so that times compare as text. */
export const timeShape = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((time) => (/\.\d{3}Z$/.test(time) ? time : new Date(time).toISOString())),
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

/** A ballot that was handed out. With rounds it is dealt to a person, whose `mark` stands in for a name. */
const handoutShape = z.object({
  tray: indexShape,
  personId: z.nullable(idShape),
  mark: z.string(),
});

/** The verdicts that rest on answers. They are stored, so none may be renamed. */
export const verdictShape = z.enum([
  "verdict.significant",
  "verdict.notSignificant",
  "verdict.similar",
  "verdict.notShownSimilar",
  "verdict.needsChecking",
  "verdict.estimated",
  "verdict.noImportance",
]);

/** `at` is null for what happened before the app kept a history. */
const eventOf = <Kind extends string, Fields extends z.core.$ZodShape>(
  kind: Kind,
  fields: Fields,
) => z.object({ kind: z.literal(kind), at: z.nullable(timeShape), ...fields });
const progress = { counted: indexShape, planned: indexShape };

const eventShape = z.discriminatedUnion("kind", [
  eventOf("seen", {}),
  eventOf("result", {
    ...progress,
    /** Every answer so far, the excluded and deleted ones too. */
    given: indexShape,
    verdict: verdictShape,
    p: z.nullable(z.number().check(z.gte(0), z.lte(1))),
  }),
  eventOf("target", { from: indexShape, to: indexShape }),
  eventOf("closed", progress),
  eventOf("reopened", {}),
  eventOf("deleted", { response: idShape }),
  eventOf("restored", { response: idShape }),
]);

/** How often a side of a response was changed, and whether on this tablet. A merge goes by these. */
const editShape = z.optional(z.object({ count: indexShape, here: z.boolean() }));

export const commonStudyShape = z.object({
  id: idShape,
  name: z.string(),
  state: z.enum(["draft", "ready", "running", "closed"]),
  /** Kept apart from the state, so that a closed study stays closed through a spell as a draft. */
  closedAt: z.nullable(timeShape),
  alpha: alphaShape,
  targetPanelists: wholeNumberShape({ ...PANELISTS, min: NO_TARGET }),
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
  handouts: listShape(handoutShape, { min: 0, max: MAX_TRAYS }),
  /** Whether the study has changed in a way that its printed ballots do not show. */
  ballotsOutdated: z.boolean(),
  /** Oldest first. */
  history: z.array(eventShape),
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
  desk: z.object({
    tray: z.nullable(indexShape),
    label: z.nullable(z.string()),
    /** That person's sheet for that tray was opened, and never sent. */
    unfinished: z.boolean(),
  }),
  /** Who may tap their name, null for the whole active roster, and the trays opened since the leader left. */
  booth: z.object({ people: z.nullable(z.array(idShape)), openedTrays: z.array(indexShape) }),
});

export const commonResponseShape = z.object({
  id: idShape,
  studyId: idShape,
  sessionId: idShape,
  source: z.enum(["tablet", "paper"]),
  tray: indexShape,
  personId: idShape,
  /** What that person is called, the same on all their responses. It never decides who they are. */
  panelistLabel: z.string(),
  presentation: z.array(z.string()),
  comment: z.string(),
  excluded: z.boolean(),
  excludeReason: z.string(),
  /** For an excluded mix-up, the tray whose cups were really tasted. */
  tastedTray: z.nullable(indexShape),
  submittedAt: timeShape,
  edits: z.object({ person: editShape, exclusion: editShape, content: editShape }),
  /** The same ballot as other tablets keyed it, each with the number of its edits when last compared. */
  twins: z.array(z.object({ id: idShape, edits: indexShape })),
});

/** A named person. One who is only `typed` goes with their last answer; an `erased` one has a stand-in name. */
export const personShape = z.object({
  id: idShape,
  name: z.string(),
  standing: z.enum(["typed", "listed", "retired", "erased"]),
  /** Ids under which files and other tablets may still know this person. */
  formerIds: z.array(idShape),
});

export type Sample = z.infer<typeof sampleShape>;
export type Tray = z.infer<typeof trayShape>;
export type Cup = Tray["cups"][number];
export type Session = z.infer<typeof sessionShape>;
export type Share = z.infer<typeof shareShape>;
export type Handout = z.infer<typeof handoutShape>;
export type StudyEvent = z.infer<typeof eventShape>;
export type Person = z.infer<typeof personShape>;
export type Desk = Session["desk"];
export type CommonStudy = z.infer<typeof commonStudyShape>;
export type CommonResponse = z.infer<typeof commonResponseShape>;
export type StudyState = CommonStudy["state"];
export type StudyWith<Config> = CommonStudy & { config: Config };
export type ResponseWith<Answers> = CommonResponse & { answers: Answers };
