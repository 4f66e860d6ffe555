import * as z from "zod/mini";
import type { MethodId, StudyRecord } from "@/lib/methods/table";
import type { Roster } from "@/lib/records/roster";
import { PANELISTS } from "@/lib/study/limits";
import type { MessageKey } from "@/lib/study/message";
import {
  alphaShape,
  idShape,
  timeShape,
  wholeNumberShape,
  type Person,
  type StudyState,
} from "@/lib/study/shapes";

export const settingsShape = z.object({
  defaultAlpha: alphaShape,
  defaultPanelists: wholeNumberShape(PANELISTS),
  theme: z.enum(["system", "light", "dark"]),
});

const panelLockShape = z.object({
  studyId: idShape,
  sessionId: idShape,
  startedAt: timeShape,
  /** What the locked tablet shows, where that is not the hand-back screen. */
  mode: z.optional(z.enum(["booth", "keying"])),
});

/** One record, so that a lock can never outlive the PIN that opens it. */
export const pinRecordShape = z.object({
  salt: z.string(),
  hash: z.string(),
  failures: z.int(),
  lock: z.nullable(panelLockShape),
});

export type Settings = z.infer<typeof settingsShape>;
export type PanelLock = z.infer<typeof panelLockShape>;
export type PinRecord = z.infer<typeof pinRecordShape>;

/** 36 fills whole blocks in all four discrimination tests. */
export const DEFAULT_SETTINGS: Settings = {
  defaultAlpha: 0.05,
  defaultPanelists: 36,
  theme: "system",
};

/** A row of the study list, which is read without opening any study. */
export interface StudySummary {
  id: string;
  name: string;
  method: MethodId;
  state: StudyState;
  createdAt: string;
  /** One to a line. */
  sampleLabels: string;
  planned: number;
  counted: number;
  /** Of a closed study, once the list has worked it out. Any change to the study drops it. */
  verdict: MessageKey | null;
}

export interface BackupStatus {
  /** Answers given or changed since their study was last written to a backup. */
  answersLeftOut: number;
  writtenAt: string | null;
}

export interface Attendance {
  personId: string;
  studies: number;
  lastAt: string;
}

export type StudyAttended = Pick<StudySummary, "id" | "name" | "method"> & { lastAt: string };

/** Work that never waits for anything else awaits this, which lets the screen draw. */
export type Progress = (done: number, total: number) => unknown;

/** Every write is all or nothing. One that may change the roster gives it as it then is. */
export interface Repositories {
  studies: {
    /** Newest first. */
    list(limit?: number): Promise<StudySummary[]>;
    /** Null where there is no such study; throws UnreadableData where it is damaged. */
    load(id: string): Promise<StudyRecord | null>;
    /** Those that exist, in no order. A damaged one throws UnreadableData only as it is parsed. */
    loadMany(ids: readonly string[]): Promise<{ id: string; parse: () => StudyRecord }[]>;
    /** `before` is what is stored now, and is left out for a new study. `people` are new or changed entries. */
    save(
      record: StudyRecord,
      before?: StudyRecord,
      people?: readonly Person[],
    ): Promise<Roster | undefined>;
    /** Studies from a backup. They are taken one at a time, so that they need not all be in memory. */
    addAll(
      records: Iterable<StudyRecord>,
      onAdded: (count: number) => void,
      people?: readonly Person[],
    ): Promise<Roster>;
    keepVerdict(id: string, verdict: MessageKey): Promise<void>;
    /** Of one study, or of all. */
    backupStatus(id?: string): Promise<BackupStatus>;
    markBackedUp(ids: readonly string[], time: string): Promise<void>;
    remove(id: string): Promise<Roster>;
  };
  roster: {
    load(): Promise<Roster>;
    /** New or changed entries. Every study follows a new name, and an entry that one of them absorbed goes. */
    save(people: readonly Person[]): Promise<Roster>;
    /** Of everybody who has answered. */
    attendance(): Promise<Attendance[]>;
    /** Newest first. */
    studiesOf(personId: string): Promise<StudyAttended[]>;
  };
  settings: {
    load(): Promise<Settings>;
    save(settings: Settings): Promise<void>;
  };
  pin: {
    load(): Promise<PinRecord | null>;
    /** Reads, changes and writes with nothing in between. */
    update(change: (current: PinRecord | null) => PinRecord): Promise<PinRecord>;
  };
  /** Studies, the roster, settings and the PIN. */
  eraseAll(): Promise<void>;
}
