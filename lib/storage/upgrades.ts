import { derivedId, groupsOf, hasUnnamedForm, nameKey } from "@/lib/study/people";

// The database and the backup file share a version number, and these steps between versions.
// A step knows only the two versions that it joins, so it imports none of today's shapes.

/** A study with its sessions and responses, as JSON of some version. Nothing in it is checked yet. */
export interface RawRecord {
  study: Record<string, unknown>;
  sessions: Record<string, unknown>[];
  responses: Record<string, unknown>[];
  /** The named people that a step has found in it. */
  roster?: Record<string, unknown>[];
}

export function toVersion2({ study, sessions, responses }: RawRecord): RawRecord {
  // Version 1 remembered only the last tray opened, but an answered one was opened too.
  const answered = new Map<unknown, Set<unknown>>();
  for (const { sessionId, tray } of responses)
    answered.set(sessionId, (answered.get(sessionId) ?? new Set()).add(tray));

  return {
    study: {
      ...study,
      closedAt: study.state === "closed" ? study.updatedAt : null,
      firstTarget: study.targetPanelists,
      rounds: 1,
      remarks: "",
      tablet: 1,
      shares: [],
      deletedResponses: [],
    },
    sessions: sessions.map(({ lastTray, ...session }) => ({
      ...session,
      openedTrays: [
        ...[...(answered.get(session.id) ?? [])].filter((tray) => tray !== lastTray),
        ...(lastTray === 0 ? [] : [lastTray]),
      ],
      desk: { tray: null, label: null },
    })),
    responses: responses.map((response) => ({
      ...response,
      source: "tablet",
      edits: response.excluded ? { exclusion: { count: 1, here: true } } : {},
    })),
  };
}

type Response2 = {
  id: string;
  tray: number;
  source: string;
  excluded: boolean;
  panelistLabel: string;
  edits: { label?: { count: number } };
};

type Study2 = {
  id: string;
  method: string;
  config: object;
  rounds: number;
  targetPanelists: number;
  firstTarget: number;
  closedAt: string | null;
};

/**
 * A label was a person. Their id comes from the first answer that was given under it, so that the
 * database, its backups and other tablets all arrive at the same one.
 */
function peopleByLabel(study: Study2, responses: Response2[]) {
  return groupsOf(responses, ({ id, panelistLabel }) => nameKey(panelistLabel) || [id]).map(
    (own) => {
      const source = own.find(({ edits }) => !edits.label) ?? own[0];
      const relabellings = source.edits.label?.count ?? 0;
      const id = derivedId(`${study.id.split("~")[0]} ${source.id} ${relabellings}`);
      return { id, label: own[0].panelistLabel, own };
    },
  );
}

/** Version 2 cautioned of every change of plan, as if results had been seen by then. */
function historySoFar(
  { firstTarget: from, targetPanelists: to, rounds, closedAt }: Study2,
  counted: number,
) {
  const planned = to * rounds;
  const wasOffPlan = from !== to || (closedAt !== null && counted < planned);
  return [
    ...(wasOffPlan ? [{ kind: "seen", at: null }] : []),
    ...(from === to ? [] : [{ kind: "target", at: null, from, to }]),
    ...(closedAt === null ? [] : [{ kind: "closed", at: closedAt, counted, planned }]),
  ];
}

/** With rounds, each run of trays was one person's ballots. Those that are partly keyed stay so. */
function runsBegun(
  { rounds, targetPanelists }: Study2,
  responses: (Omit<Response2, "edits"> & { personId: string })[],
) {
  const ballots = responses.filter(
    ({ source, excluded }) => rounds > 1 && source === "paper" && !excluded,
  );
  return groupsOf(ballots, ({ tray }) => Math.ceil(tray / rounds)).flatMap((run) => {
    const number = Math.ceil(run[0].tray / rounds);
    const [[{ personId }]] = groupsOf(run, (ballot) => ballot.personId).sort(
      (a, b) => b.length - a.length,
    );
    const mark = `紙${String(number).padStart(2, "0")}`;
    const length = number <= targetPanelists ? Math.min(rounds, 10) : 0;
    return Array.from({ length }, (_, round) => ({
      tray: (number - 1) * rounds + round + 1,
      personId,
      mark,
    }));
  });
}

/** A paired study could carry the purpose of similarity over from a triangle form, and ignored it. */
function withAddedQuestions({ method, config }: Study2) {
  if (["paired_difference", "paired_preference"].includes(method))
    return { ...config, addedQuestions: [], purpose: "difference" };
  return ["triangle", "duo_trio"].includes(method) ? { ...config, addedQuestions: [] } : config;
}

export function toVersion3(record: RawRecord): RawRecord {
  const [old, answered] = [record.study as Study2, record.responses as Response2[]];
  const people = peopleByLabel(old, answered);
  const whose = new Map(
    people.flatMap(({ id, label, own }) =>
      own.map((response) => [response, { personId: id, panelistLabel: label }] as const),
    ),
  );
  const responses = answered.map((response) => {
    const { label: person, ...edits } = response.edits;
    return {
      ...response,
      ...whose.get(response)!,
      edits: { ...edits, ...(person && { person }) },
      tastedTray: null,
      twins: [],
    };
  });
  const { firstTarget: _, ...study } = old;
  return {
    study: {
      ...study,
      config: withAddedQuestions(old),
      handouts: runsBegun(old, responses),
      ballotsOutdated: false,
      history: historySoFar(old, answered.filter(({ excluded }) => !excluded).length),
    },
    sessions: record.sessions.map((session) => {
      const [desk, opened] = [
        session.desk as { tray: number | null },
        session.openedTrays as number[],
      ];
      const last = opened.at(-1);
      const unfinished =
        session.endedAt === null &&
        last !== undefined &&
        (desk.tray ?? last) === last &&
        !answered.some(({ tray }) => tray === last);
      return {
        ...session,
        desk: { ...desk, ...(unfinished && { tray: last }), unfinished },
        booth: { people: null, openedTrays: [] },
      };
    }),
    responses,
    roster: people
      .filter(({ label }) => !hasUnnamedForm(label))
      .map(({ id, label }) => ({ id, name: label, standing: "typed", formerIds: [] })),
  };
}

/** Append only. Entry i takes a record from version i + 1 to i + 2. */
const STEPS = [toVersion2, toVersion3];

export const DATA_VERSION = STEPS.length + 1;

/** May throw on a damaged record. What it gives has still to pass today's shapes. */
export function upgraded(record: RawRecord, version: number): RawRecord {
  return STEPS.slice(version - 1).reduce((earlier, step) => step(earlier), record);
}
