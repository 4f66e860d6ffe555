import { PixelRatio, type View } from "react-native";
import type Svg from "react-native-svg";

/** How many of a picture's pixels one point of its view becomes. */
export const pixelsPerPoint = () => PixelRatio.get();

/** An SVG that is laid out, alone in `frame`, as a PNG file. */
export async function pngOf(svg: Svg, _frame: View): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve));
  if (!base64) throw new Error("The picture could not be drawn");
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
