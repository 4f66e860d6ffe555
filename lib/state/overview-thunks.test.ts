import { UnreadableData } from "@/lib/storage/stored-json";
import { leaderWith } from "@/test/support/leader";
import { correctRecord, readyStudy } from "@/test/support/studies";
import { noteRowsSeen, readSelection } from "./overview-thunks";

const triangle = (seed, options = {}) =>
  correctRecord(
    readyStudy("triangle", { seed, name: `試験${seed}`, targetPanelists: 36, ...options }),
    6,
    12,
  );
const IDS = ["triangle-1", "triangle-2"];
const three = () => leaderWith([1, 2, 3].map((seed) => triangle(seed)));

test("a damaged study is named and left out, and any other failure is not taken for damage", async () => {
  const { stored, dispatch } = await three();
  const { loadMany } = stored.studies;
  function failWith(error) {
    const parse = () => {
      throw error;
    };
    stored.studies.loadMany = async (ids) =>
      (await loadMany(ids)).map((one) => (one.id === IDS[1] ? { ...one, parse } : one));
  }
  failWith(new UnreadableData());
  expect(await dispatch(readSelection(IDS))).toMatchObject({ rows: [{}], unread: ["試験2"] });
  failWith(new Error("disk"));
  await expect(dispatch(readSelection(IDS))).rejects.toThrow("disk");
});

test("studies like the pool's are read too, and no others", async () => {
  const records = [
    triangle(1),
    triangle(2),
    triangle(3, { samples: ["減塩品", "現行品"] }),
    triangle(4, { samples: ["甲", "乙"] }),
  ];
  const { others } = await (await leaderWith(records)).dispatch(readSelection(IDS));
  expect(others.map(({ name }) => name)).toEqual(["試験3"]);
});

test("the studies shown count as seen, and are written once", async () => {
  const { stored, dispatch } = await three();
  const save = jest.spyOn(stored.studies, "save");
  for (const _ of [1, 2]) await dispatch(noteRowsSeen((await dispatch(readSelection(IDS))).rows));
  const saved = save.mock.calls.map(([{ study }]) => [
    study.id,
    study.history.map(({ kind }) => kind),
  ]);
  expect(saved).toEqual(IDS.map((id) => [id, ["seen"]]));
});

test("a failing disk keeps quiet", async () => {
  const { stored, dispatch, device } = await three();
  const save = jest.spyOn(stored.studies, "save").mockRejectedValue(new Error("full"));
  await dispatch(noteRowsSeen((await dispatch(readSelection(IDS))).rows));
  expect(save).toHaveBeenCalledTimes(2);
  expect(device.toast).not.toHaveBeenCalled();
});
