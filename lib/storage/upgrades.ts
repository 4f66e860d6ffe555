// The database and the backup file share a version number, and these steps between versions.
// A step knows only the two versions that it joins, so it imports none of today's shapes.

/** A study with its sessions and responses, as JSON of some version. Nothing in it is checked yet. */
export interface RawRecord {
  study: Record<string, unknown>;
  sessions: Record<string, unknown>[];
  responses: Record<string, unknown>[];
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

/** Append only. Entry i takes a record from version i + 1 to i + 2. */
const STEPS = [toVersion2];

export const DATA_VERSION = STEPS.length + 1;

/** May throw on a damaged record. What it gives has still to pass today's shapes. */
export function upgraded(record: RawRecord, version: number): RawRecord {
  return STEPS.slice(version - 1).reduce((earlier, step) => step(earlier), record);
}
