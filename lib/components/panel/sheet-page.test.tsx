import { screen } from "expo-router/testing-library";
import { onFreshTablet, press, restore, see, startSession, tap, visit } from "@/test/native/user";
import { readyStudy, tastingRecord } from "@/test/support/studies";

onFreshTablet();

test("the comment box waits for a sheet's last page", async () => {
  const addedQuestions = [{ id: "q", task: "stronger", attribute: "甘さ" }];
  const study = readyStudy("paired_preference", { config: { addedQuestions } });
  await restore([tastingRecord(study, 0)]);
  await visit(`/study/${study.id}`);
  await startSession();
  await tap("回答を始める");
  await see("次へ");
  expect(screen.queryByLabelText(/コメント/)).toBeNull();
  await press(screen.getAllByRole("radio")[0]);
  await tap("次へ");
  expect(screen.queryByLabelText(/コメント/)).not.toBeNull();
});
