import { PortalHost } from "@rn-primitives/portal";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, Keyboard, Platform, Text } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ActivityContext } from "@/lib/components/basics/activity";
import { Drawer } from "@/lib/components/basics/drawer";
import { Prompt } from "@/lib/components/basics/prompt";
import { Entry } from "@/lib/components/form/entry";
import "@/lib/i18n";
import { PaletteContext, PALETTES } from "@/lib/theme";

const input = () => screen.getByLabelText("試験名");
const entryIn = (scheme) => (
  <PaletteContext value={PALETTES[scheme]}>
    <Entry label="試験名" initial="最初" onChange={() => undefined} />
  </PaletteContext>
);

// As BaseTextInputShadowNode does: a change of the text's attributes shows `defaultValue` again,
// and so does a change of `defaultValue`, which would end a Japanese composition.
test("an input is given its text anew when the theme or text size changes, and at no keystroke", () => {
  render(entryIn("light"));
  fireEvent.changeText(input(), "しょうゆ");
  expect([input().props.value, input().props.defaultValue]).toEqual([undefined, "最初"]);

  screen.rerender(entryIn("dark"));
  expect(input().props.defaultValue).toBe("しょうゆ");

  fireEvent.changeText(input(), "しょうゆの比較");
  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 3 } }));
  expect(input().props.defaultValue).toBe("しょうゆの比較");
});

test("an iPad's keyboard is told not to learn, and Android's is left its conversion", () => {
  render(entryIn("light"));
  expect(input().props.autoCorrect).toBe(Platform.OS === "ios" ? false : undefined);
});

describe.each([Drawer, Prompt])("%p", (Shown) => {
  const FRAME = { x: 0, y: 0, width: 820, height: 1180 };
  const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
  const show = (onActivity) =>
    render(
      <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
        <ActivityContext value={onActivity}>
          <Shown title="説明" onClose={() => undefined}>
            <Text>本文</Text>
          </Shown>
        </ActivityContext>
        <PortalHost />
      </SafeAreaProvider>,
    );

  test("puts away an iPad's open keyboard, which would cover it", () => {
    const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
    show(jest.fn());
    expect(dismiss).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  });

  test("reports a touch as activity, without taking it", () => {
    const onActivity = jest.fn();
    show(onActivity);
    const taken = [];
    for (let view = screen.getByText("本文"); view; view = view.parent) {
      if (view.type === "View") taken.push(view.props.onStartShouldSetResponderCapture?.());
    }
    expect(onActivity).toHaveBeenCalledTimes(1);
    expect(taken).not.toContain(true);
  });
});
