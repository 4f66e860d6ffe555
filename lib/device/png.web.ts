import type { View } from "react-native";
import type Svg from "react-native-svg";

export const pixelsPerPoint = () => 1;

const fontOf = ({ fontSize, fontFamily }: CSSStyleDeclaration) => `${fontSize} ${fontFamily}`;

function paint(pen: OffscreenCanvasRenderingContext2D, shape: Element) {
  const style = getComputedStyle(shape);
  const attribute = (name: string) => shape.getAttribute(name) ?? "";
  pen.fillStyle = style.fill;
  if (shape.tagName === "text") {
    pen.font = fontOf(style);
    pen.textAlign = style.textAnchor.replace("middle", "center") as CanvasTextAlign;
    pen.fillText(shape.textContent, Number(attribute("x")), Number(attribute("y")));
    return;
  }
  const path = new Path2D(attribute("d"));
  pen.strokeStyle = style.stroke;
  pen.lineWidth = parseFloat(style.strokeWidth);
  pen.setLineDash(
    attribute("stroke-dasharray")
      .match(/[\d.]+/g)
      ?.map(Number) ?? [],
  );
  if (style.fill !== "none") pen.fill(path);
  if (style.stroke !== "none") pen.stroke(path);
}

/** Painted shape by shape, since an SVG that is loaded as an image cannot use the app's font. */
export async function pngOf(_svg: Svg, frame: View): Promise<Uint8Array<ArrayBuffer>> {
  const svg = (frame as unknown as HTMLElement).getElementsByTagName("svg")[0];
  const texts = [...svg.querySelectorAll("text")];
  await Promise.all(
    texts.map((text) => document.fonts.load(fontOf(getComputedStyle(text)), text.textContent)),
  );
  const canvas = new OffscreenCanvas(svg.clientWidth, svg.clientHeight);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The picture could not be drawn");
  const { width, height } = svg.viewBox.baseVal;
  pen.scale(canvas.width / width, canvas.height / height);
  svg.querySelectorAll("path, text").forEach((shape) => paint(pen, shape));
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
