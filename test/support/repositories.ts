import { randomUUID } from "node:crypto";
import { recordShapeOf } from "@/lib/methods/table";
import { withNames } from "@/lib/records/identity";
import { DEFAULT_SETTINGS } from "@/lib/storage/repositories";
import { openRepositories } from "@/lib/storage/sql-repositories";
import { expectedAnswers } from "@/lib/study/trays";
import { openSqlJs } from "./sql-js";

const copy = (value) => JSON.parse(JSON.stringify(value));

/** Reading a database only checks it, so what is stored must leave nothing for a shape to drop or convert. */
export const throughShapes = (record) => recordShapeOf(record.study.method).parse(record);

/** Counts writes, and fails the one that it is told to. */
function writeFaults() {
  let writes = 0;
  let failAt = 0;
  return {
    write() {
      if (++writes === failAt) throw new Error("Disk full");
    },
    controls: {
      failWrite: (nth) => (failAt = writes + nth),
      failNextWrite: () => (failAt = writes + 1),
      writeCount: () => writes,
    },
  };
}

export async function memoryRepositories() {
  const { write, controls } = writeFaults();
  const records = new Map();
  let settings = DEFAULT_SETTINGS;
  let pin = null;
  let roster = [];
  function keepPeople(people = []) {
    const absorbed = new Set(people.flatMap(({ formerIds }) => formerIds));
    const all = [...new Map([...roster, ...people].map((person) => [person.id, person])).values()];
    roster = all.filter(({ id }) => !absorbed.has(id));
    for (const [id, record] of records) records.set(id, withNames(record, roster));
    const answering = new Set(
      [...records.values()].flatMap(({ responses }) => responses.map(({ personId }) => personId)),
    );
    return (roster = roster.filter(
      ({ id, standing }) => standing !== "typed" || answering.has(id),
    ));
  }
  const writing =
    (change) =>
    async (...args) => {
      write();
      return change(...args);
    };

  return {
    ...controls,
    studies: {
      list: async (limit) =>
        [...records.values()]
          .reverse()
          .sort((a, b) => b.study.createdAt.localeCompare(a.study.createdAt))
          .slice(0, limit)
          .map(({ study, responses }) => ({
            id: study.id,
            name: study.name,
            method: study.method,
            state: study.state,
            createdAt: study.createdAt,
            sampleLabels: study.samples.map(({ label }) => label).join("\n"),
            verdict: null,
            planned: expectedAnswers(study),
            counted: responses.filter(({ excluded }) => !excluded).length,
          })),
      load: async (id) => copy(records.get(id) ?? null),
      loadMany: async (ids) =>
        ids
          .filter((id) => records.has(id))
          .map((id) => ({ id, parse: () => copy(records.get(id)) })),
      save: writing((record, _, people) => {
        records.set(record.study.id, copy(record));
        return keepPeople(people);
      }),
      addAll: writing((added, _, people) => {
        for (const record of added) records.set(record.study.id, copy(record));
        return keepPeople(people);
      }),
      // Which answers are in no backup is tested on real SQL.
      backupStatus: async () => ({ answersLeftOut: 0, writtenAt: null }),
      keepVerdict: writing(() => undefined),
      markBackedUp: writing(() => undefined),
      remove: writing((id) => (records.delete(id), keepPeople())),
    },
    roster: { load: async () => roster, save: writing(keepPeople) },
    settings: { load: async () => settings, save: writing((next) => void (settings = copy(next))) },
    pin: { load: async () => copy(pin), update: writing((change) => (pin = change(pin))) },
    eraseAll: writing(() => {
      records.clear();
      roster = [];
      settings = DEFAULT_SETTINGS;
      pin = null;
    }),
  };
}

function memoryVault(beforeWrite) {
  const vault = {
    text: null,
    read: async () => vault.text,
    async write(text) {
      beforeWrite();
      vault.text = text;
    },
    erase: async () => void (vault.text = null),
  };
  return vault;
}

/** The app's own repositories on real SQL. Every statement that changes anything, COMMIT included, counts as a write. */
export async function sqlRepositories(bytes = undefined) {
  const { write, controls } = writeFaults();
  const connection = await openSqlJs(bytes);
  const vault = memoryVault(write);
  const repositories = await openRepositories(connection, vault, randomUUID);
  connection.beforeStatement = (sql) => /^\s*(INSERT|DELETE|COMMIT)/.test(sql) && write();
  return { ...repositories, ...controls, connection, vault };
}
