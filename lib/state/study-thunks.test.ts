import { withJoined } from "@/lib/records/roster";
import { leaderWith } from "@/test/support/leader";
import { votedInRounds } from "@/test/support/rounds";
import {
  closedRecord,
  correctRecord,
  listed,
  namedRecord,
  readyStudy,
} from "@/test/support/studies";
import { changeRoster } from "./changes";
import { excludeResponse } from "./response-thunks";
import { readList, readVerdict, reopenStudy } from "./study-thunks";

async function listing(record) {
  const leader = await leaderWith([record]);
  async function kept() {
    await leader.dispatch(readList());
    return leader.getState().studies.list[0].verdict;
  }
  const shown = async () => (await leader.dispatch(readVerdict(record.study.id)), kept());
  return { ...leader, kept, shown };
}

test("the list keeps a closed study's verdict, which counts as seen, until the study changes", async () => {
  const record = closedRecord(correctRecord(readyStudy("triangle"), 8, 12));
  const { dispatch, kept, shown, current } = await listing(record);
  expect(await shown()).toBe("verdict.significant");
  expect(current().study.history.at(-1)).toMatchObject({ kind: "result", counted: 12 });
  for (const response of record.responses.slice(0, 2))
    await dispatch(excludeResponse(response, "かぜ"));
  expect([await kept(), await shown()]).toEqual([null, "verdict.notSignificant"]);
  await dispatch(reopenStudy(record.study.id));
  expect([await kept(), await shown()]).toEqual([null, null]);
});

test("joining two people can change it too", async () => {
  const people = [..."abcdef"].map((name) => listed(name));
  const votes = votedInRounds("paired_preference", Array(6).fill(1), 1);
  const { dispatch, shown, kept } = await listing(
    closedRecord(namedRecord(votes, (index) => people[index].name)),
  );
  await dispatch(changeRoster(() => people));
  expect(await shown()).toBe("verdict.significant");
  await dispatch(changeRoster((roster) => withJoined(roster, roster[0], roster[1])));
  expect([await kept(), await shown()]).toEqual([null, "verdict.notSignificant"]);
});
