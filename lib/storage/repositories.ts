import * as z from "zod/mini";
import type { MethodId, StudyRecord } from "@/lib/methods/table";
import { PANELISTS } from "@/lib/study/limits";
import {
  alphaShape,
  idShape,
  timeShape,
  wholeNumberShape,
  type StudyState,
} from "@/lib/study/shapes";

export const settingsShape = z.object({
  defaultAlpha: alphaShape,
  defaultPanelists: wholeNumberShape(PANELISTS),
  theme: z.enum(["system", "light", "dark"]),
});

const panelLockShape = z.object({ studyId: idShape, sessionId: idShape, startedAt: timeShape });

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
}

export interface BackupStatus {
  /** Answers given or changed since their study was last written to a backup. */
  answersLeftOut: number;
  writtenAt: string | null;
}

/** Work that never waits for anything else awaits this, which lets the screen draw. */
export type Progress = (done: number, total: number) => unknown;

/** Every write is all or nothing. */
export interface Repositories {
  studies: {
    /** Newest first. */
    list(limit?: number): Promise<StudySummary[]>;
    /** Null where there is no such study; throws UnreadableData where it is damaged. */
    load(id: string): Promise<StudyRecord | null>;
    /** `before` is what is stored now, and is left out for a new study. */
    save(record: StudyRecord, before?: StudyRecord): Promise<void>;
    /** Studies from a backup. They are taken one at a time, so that they need not all be in memory. */
    addAll(records: Iterable<StudyRecord>, onAdded: (count: number) => void): Promise<void>;
    backupStatus(): Promise<BackupStatus>;
    markBackedUp(ids: readonly string[], time: string): Promise<void>;
    remove(id: string): Promise<void>;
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
  /** Studies, settings and the PIN. */
  eraseAll(): Promise<void>;
}
