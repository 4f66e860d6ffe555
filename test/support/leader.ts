import { randomUUID } from "node:crypto";
import { withAnswer } from "@/lib/records/answers";
import { deskOf } from "@/lib/records/desk";
import { identified } from "@/lib/records/identity";
import { changeStudyAndRoster } from "@/lib/state/changes";
import { openFiles } from "@/lib/state/open-files";
import { enterBallot } from "@/lib/state/paper-thunks";
import { openStudy } from "@/lib/state/study-thunks";
import { exportBackup } from "@/lib/state/backup-thunks";
import { exportShare, exportStudy } from "@/lib/state/tablet-thunks";
import { runFileJob, sentBy } from "./files";
import { sqlRepositories } from "./repositories";
import { testStore } from "./store";
import { NOW } from "./studies";

let seconds = 0;
const later = () => new Date(Date.parse(NOW) + ++seconds * 1000).toISOString();

/** One more answer from the desk, on the tray that it offers and by default under its label. */
export function answeredAtDesk(
  held,
  label = undefined,
  { mark = 0, tray = undefined, id = randomUUID() } = {},
) {
  const session = { id: `desk-${held.record.study.tablet}`, startedAt: NOW };
  const desk = deskOf(held, session);
  const { who, roster } = identified(held, label ?? desk.newcomer, randomUUID());
  const entry = {
    id,
    source: "tablet",
    tray: tray ?? desk.tray,
    ...who,
    marks: [[mark]],
    comment: "",
    submittedAt: later(),
  };
  return { record: withAnswer(held.record, session, entry), roster };
}

/** A tablet on real SQL with these records, and what its leader can do with the study that is open. */
export async function leaderWith(records = [], stored = undefined) {
  stored ??= await sqlRepositories();
  for (const record of records) await stored.studies.save(record);
  const app = await testStore(stored);
  app.device.now = later;
  const { dispatch, getState } = app;
  const current = () => getState().studies.current;
  const open = (id) => dispatch(openStudy(id));
  if (records.length > 0) await open(records[0].study.id);
  const run = (job, files = [], replyTo = undefined) => runFileJob(app, job, files, replyTo);
  return {
    ...app,
    stored,
    current,
    open,
    run,
    held: () => ({ record: current(), roster: getState().roster }),
    labels: () => current().responses.map(({ panelistLabel }) => panelistLabel),
    names: () => getState().roster.map(({ name }) => name),
    answer: (label = undefined, options = {}) =>
      dispatch(
        changeStudyAndRoster(current().study.id, (held) => answeredAtDesk(held, label, options)),
      ),
    key: (tray, mark = 0, typed = {}) =>
      dispatch(enterBallot(current().study.id, { tray, marks: [mark], ...typed })),
    openFiles: (files, replyTo = undefined) => run(openFiles, files, replyTo),
    studyFile: () => sentBy(app, exportStudy(current())),
    shareFile: (tablet) => sentBy(app, exportShare(current(), tablet)),
    backupFile: () => sentBy(app, exportBackup({ progress: () => undefined })),
  };
}

/** A fresh tablet that has opened a file of one study. */
export async function leaderFrom(file) {
  const leader = await leaderWith();
  await leader.openFiles([file]);
  await leader.open(JSON.parse(file).studies[0].study.id);
  return leader;
}
