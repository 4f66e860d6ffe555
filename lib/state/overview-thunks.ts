import { noteError } from "@/lib/error-log";
import { overviewCsv } from "@/lib/export/csv";
import { overviewPage } from "@/lib/export/print/report-page";
import { overviewText } from "@/lib/export/summary";
import { phrase } from "@/lib/i18n";
import type { StudyRecord } from "@/lib/methods/table";
import type { Overview, Selection } from "@/lib/overview";
import { answeredRows, poolingObstacle, samplesKey } from "@/lib/overview/pooled";
import { rowOf, type Row } from "@/lib/overview/rows";
import { withVerdictSeen } from "@/lib/records/history";
import { chunksOf } from "@/lib/stats/arrays";
import type { Progress, StudySummary } from "@/lib/storage/repositories";
import { UnreadableData } from "@/lib/storage/stored-json";
import { exportFile } from "./export-thunks";
import { print } from "./print-thunks";
import type { Thunk } from "./store";
import { noteResultsSeen } from "./study-thunks";

const STUDIES_PER_READ = 60;

/** Gives each study as `keep` makes it, and the ids of the damaged ones. Any other failure is thrown. */
export const readStudies =
  <Item>(
    ids: readonly string[],
    keep: (record: StudyRecord) => Item,
    onProgress?: Progress,
  ): Thunk<{ items: Item[]; damaged: string[] }> =>
  async (_, __, { studies }) => {
    const [items, damaged]: [Item[], string[]] = [[], []];
    const read = async (batch: string[]) => {
      for (const { id, parse } of await studies.loadMany(batch)) {
        try {
          items.push(keep(parse()));
        } catch (error) {
          if (!(error instanceof UnreadableData)) throw error;
          noteError("read", error);
          damaged.push(id);
        }
      }
      onProgress?.(items.length + damaged.length, ids.length);
    };
    // Asked for together, so that the database reads the next while these are analysed.
    await Promise.all(chunksOf(ids, STUDIES_PER_READ).map(read));
    return { items, damaged };
  };

/** The studies that the list shows to be like the pool's, which only reading them can confirm. */
function likePool(rows: readonly Row[], unchosen: readonly StudySummary[]): string[] {
  if (poolingObstacle(rows)) return [];
  const { method, samples } = answeredRows(rows)[0].record.study;
  const key = samplesKey(samples.map(({ label }) => label));
  return unchosen
    .filter((other) => other.method === method && other.counted > 0)
    .filter(({ sampleLabels }) => samplesKey(sampleLabels.split("\n")) === key)
    .map(({ id }) => id);
}

export const readSelection =
  (ids: readonly string[], onProgress?: Progress): Thunk<Selection> =>
  async (dispatch, _, { studies }) => {
    const chosen = new Set(ids);
    const [{ items: rows, damaged }, list] = await Promise.all([
      dispatch(readStudies([...chosen], rowOf, onProgress)),
      studies.list(),
    ]);
    const alike = likePool(
      rows,
      list.filter(({ id }) => !chosen.has(id)),
    );
    const others = await dispatch(readStudies(alike, ({ study }) => study, onProgress));
    const unread = list.filter(({ id }) => damaged.includes(id)).map(({ name }) => name);
    return { rows, unread, others: others.items };
  };

/** One at a time, so that whatever the leader does next waits for one write at the most. */
export const noteRowsSeen =
  (rows: readonly Row[]): Thunk<void> =>
  async (dispatch, _, { device }) => {
    for (const { record, report } of rows) {
      if (withVerdictSeen(record, report.verdict, device.now()) !== record)
        await dispatch(noteResultsSeen(record.study.id));
    }
  };

export const printOverview =
  (overview: Overview): Thunk =>
  (dispatch, _, { device }) =>
    dispatch(print(() => overviewPage(overview, device.now())));

export const exportOverviewText = (overview: Overview) =>
  exportFile(phrase(overview.title), "file.summary", "txt", (now) => overviewText(overview, now));

export const exportOverviewCsv = (overview: Overview) =>
  exportFile(phrase(overview.title), "file.responses", "csv", () => overviewCsv(overview));
