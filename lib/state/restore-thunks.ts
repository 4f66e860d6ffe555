import { sum } from "@/lib/stats/arrays";
import type { BackupFile } from "@/lib/storage/backup-file";
import { restore, rosterAfter } from "@/lib/storage/restore";
import { planRestore, type RestorePlan } from "@/lib/storage/restore-plan";
import { joinNames } from "@/lib/study/bidi";
import { say, type Message } from "@/lib/study/message";
import { withBroughtBack } from "@/lib/tablets/restoring";
import { changeStudyAndRoster, inTurn } from "./changes";
import { fileJob, pickBackups, type FileJob, type Notice } from "./file-job";
import { rosterStored } from "./roster-slice";
import { readList } from "./study-thunks";

function tallyLines({ tally }: RestorePlan, names: number): Message[] {
  return Object.entries({ ...tally, names }).flatMap(([kind, n]) =>
    n > 0 ? say(`restore.${kind as keyof typeof tally | "names"}`, { n }) : [],
  );
}

function previewOf(plan: RestorePlan, lines: Message[], adds: boolean): Notice {
  const n = sum(plan.deleted.map(({ file }) => file.record.responses.length));
  const names = joinNames(plan.deleted.map(({ file }) => file.record.study.name));
  return {
    title: say("restore.previewTitle"),
    lines: [
      ...lines,
      ...(plan.tally.copied > 0 ? [say("restore.mergeInstead")] : []),
      ...(n > 0 ? [say("restore.deleted", { n, names })] : []),
    ],
    action: adds ? say("restore.confirm") : undefined,
    alternative: n > 0 ? say("restore.bringBack") : undefined,
  };
}

/** Shows what it will do before it changes a tablet that has studies. Gives false where the leader stops it. */
export const restoreFiles =
  (files: readonly BackupFile[]): FileJob<boolean> =>
  ({ progress, show, goToStudy }) =>
  async (dispatch, getState, { studies }) => {
    const { roster } = getState();
    const plan = await planRestore(studies, roster, files, progress);
    const newcomers = rosterAfter(roster, plan).slice(roster.length);
    const names = newcomers.filter(
      ({ standing }) => standing === "listed" || standing === "retired",
    ).length;
    const lines = tallyLines(plan, names);
    const adds = plan.arriving.length > 0 || names > 0;
    const mustAsk = plan.meetsStudies && (adds || plan.deleted.length > 0);
    const reply = mustAsk ? await show(previewOf(plan, lines, adds)) : "action";
    if (reply === "close") return false;

    if (adds) {
      await inTurn(async () =>
        dispatch(rosterStored(await restore(studies, getState().roster, plan, progress))),
      );
    }
    for (const { studyId, file } of reply === "alternative" ? plan.deleted : []) {
      const change = changeStudyAndRoster(studyId, (held, now) => withBroughtBack(held, file, now));
      if (!(await dispatch(change))) return false;
    }
    await dispatch(readList());

    const { only } = plan;
    const done: Notice = only?.isShare
      ? { title: say("tablets.receivedTitle"), lines: [say("tablets.received")] }
      : { title: say("restore.doneTitle"), lines };
    const last = await show({
      ...done,
      action: only && say("tablets.open"),
      close: say("common.close"),
    });
    if (only && last === "action") goToStudy(only.id);
    return true;
  };

export const restoreFromFiles = fileJob(
  "restore",
  "restore.refusedTitle",
  (dialogue) => async (dispatch) => {
    const files = await dispatch(pickBackups(dialogue));
    if (files.length > 0) await dispatch(restoreFiles(files)(dialogue));
  },
);
