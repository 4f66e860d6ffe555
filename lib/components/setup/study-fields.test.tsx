import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { blankStudy } from "@/lib/records/drafts";
import { studyProblems } from "@/lib/records/readiness";
import { PRESETS } from "@/lib/records/wizard";
import { NOW } from "@/test/support/studies";
import { ProblemsContext } from "../form/form-context";
import { MethodCard } from "./method-card";
import { StudyFields } from "./study-fields";

function Form({ start, locked }) {
  const [study, setStudy] = useState(start);
  return (
    <ProblemsContext value={studyProblems(study, false)}>
      <StudyFields study={study} locked={locked} onChange={setStudy} />
    </ProblemsContext>
  );
}

function open(method, { preset = {}, targetPanelists = 36, locked = false } = {}) {
  const origin = { id: "s", seed: 1, now: NOW };
  const start = blankStudy(method, origin, { alpha: 0.05, targetPanelists }, preset);
  render(<Form start={start} locked={locked} />);
}

const field = (label) => screen.getAllByLabelText(label).find(({ type }) => type === "TextInput");
const type = (label, ...texts) => texts.forEach((text) => fireEvent.changeText(field(label), text));
const tap = (text) => fireEvent.press(screen.getByText(text));
const isChosen = (name) => screen.queryByRole("radio", { name, checked: true }) !== null;
const changeMethod = (method) => fireEvent(screen.UNSAFE_getByType(MethodCard), "change", method);
const isWarned = () => screen.UNSAFE_queryAllByProps({ tone: "caution" }).length > 0;

test("a one-sided prediction is asked again when its sample is renamed", () => {
  open("paired_difference", { preset: { sidedness: "one" } });
  type("試料A", "現", "現行品");
  type("試料B", "減塩品");
  tap("現行品");
  type("試料B", "減塩品2");
  expect(isChosen("現行品")).toBe(true);
  type("試料A", "減塩品");
  type("試料B", "現行品");
  expect([isChosen("現行品"), isChosen("減塩品")]).toEqual([false, false]);
  expect(screen.getByText("どちらの試料か選んでください。")).toBeTruthy();
});

test("a constant reference survives its first name, and is asked again after another", () => {
  open("duo_trio", { preset: PRESETS.similarityToFamiliar });
  type("試料A", "現", "現行", "現行品");
  type("試料B", "新");
  expect(screen.queryByText(/選び直してください/)).toBeNull();
  type("試料A", "新");
  expect(screen.getByText(/標準試料を選び直してください/)).toBeTruthy();
  type("試料B", "現行品");
  tap("常に「現行品」を使う");
  expect(isChosen("常に「現行品」を使う")).toBe(true);
  expect(screen.queryByText(/選び直してください/)).toBeNull();
});

test("the purpose and the rounds come back after a detour through another method", () => {
  open("triangle");
  tap("類似していることを示す");
  type("1人あたりの回数", "3");
  ["ranking", "sd", "triangle"].forEach(changeMethod);
  expect(isChosen("類似していることを示す")).toBe(true);
  expect(screen.getByText(/36人×3回/)).toBeTruthy();
});

describe("the planner", () => {
  test("offers fourteen people the rounds that would do", () => {
    open("triangle", { targetPanelists: 14 });
    [29, 56, 75, 79].forEach((power, index) => {
      type("1人あたりの回数", String(index + 1));
      expect(
        screen.getByText(new RegExp(`検出力は${power}%.*1人5回で検出力85%`, "s")),
      ).toBeTruthy();
      expect(isWarned()).toBe(power < 50);
    });
    tap("5回にする");
    expect(screen.getByText(/14人×5回での検出力は85%です/)).toBeTruthy();
    expect(field("1人あたりの回数").props.defaultValue).toBe("5");
  });

  test("offers no rounds once they are locked", () => {
    open("triangle", { targetPanelists: 14, locked: true });
    expect(screen.getByText("42人にする")).toBeTruthy();
    expect(screen.queryByText(/回にする/)).toBeNull();
  });

  test("does not warn of the default panel, and does of one too small for similarity", () => {
    open("triangle");
    expect(isWarned()).toBe(false);
    tap("類似していることを示す");
    type("予定人数", "12");
    expect(screen.getByText(/12人では少なすぎて、類似は示せません.*おすすめは48人/s)).toBeTruthy();
    expect(isWarned()).toBe(true);
  });
});
