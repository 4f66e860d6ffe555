import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Svg from "react-native-svg";
import { Provider } from "react-redux";
import { reportOf } from "@/lib/records/results";
import { correctRecord, NOW, readyStudy } from "@/test/support/studies";
import { SavePicture } from "./save-picture";

/** Taps the button on a tablet whose SVG view gives `base64`. */
async function save(base64) {
  const device = { sendFile: jest.fn(), toast: jest.fn(), now: () => NOW };
  const getState = () => null;
  const dispatch = (thunk) => thunk(dispatch, getState, { device });
  const [chart] = reportOf(correctRecord(readyStudy("triangle"), 8, 12)).charts;
  render(
    <Provider store={{ dispatch, getState, subscribe: () => () => undefined }}>
      <SavePicture chart={chart} subject="比較" />
    </Provider>,
  );
  fireEvent.press(screen.getByLabelText(/を画像で保存$/));
  const svg = screen.UNSAFE_getByType(Svg);
  svg.instance.toDataURL = (give) => give(base64);
  await act(async () =>
    screen.root.find(({ type, props }) => type === "View" && props.onLayout).props.onLayout(),
  );
  expect(screen.UNSAFE_queryByType(Svg)).toBeNull();
  return device;
}

test("the picture is sent as bytes", async () => {
  expect((await save("iVBORw==")).sendFile).toHaveBeenCalledWith({
    name: "比較_当てずっぽうとの比較_グラフ.png",
    type: "png",
    contents: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
  });
});

test("a view that gives no picture is a failed export", async () => {
  const { sendFile, toast } = await save(undefined);
  expect(sendFile).not.toHaveBeenCalled();
  expect(toast).toHaveBeenCalledWith("書き出しに失敗しました");
});
