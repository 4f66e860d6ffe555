import type { View } from "react-native";
import type Svg from "react-native-svg";

export const pixelsPerPoint = () => 1;

const fontOf = ({ fontSize, fontFamily }: CSSStyleDeclaration) => `${fontSize} ${fontFamily}`;

type Painter = (pen: OffscreenCanvasRenderingContext2D) => void;

function painterOf(shape: Element): Painter {
  const style = getComputedStyle(shape);
  const { fill, stroke, strokeWidth, textAnchor } = style;
  const font = fontOf(style);
  const attribute = (name: string) => shape.getAttribute(name) ?? "";
  return (pen) => {
    pen.fillStyle = fill;
    if (shape.tagName === "text") {
      pen.font = font;
      pen.textAlign = textAnchor.replace("middle", "center") as CanvasTextAlign;
      pen.fillText(shape.textContent, Number(attribute("x")), Number(attribute("y")));
      return;
    }
    const path = new Path2D(attribute("d"));
    pen.strokeStyle = stroke;
    pen.lineWidth = parseFloat(strokeWidth);
    pen.setLineDash(
      attribute("stroke-dasharray")
        .match(/[\d.]+/g)
        ?.map(Number) ?? [],
    );
    if (fill !== "none") pen.fill(path);
    if (stroke !== "none") pen.stroke(path);
  };
}

/** Painted shape by shape, since an SVG that is loaded as an image cannot use the app's font. */
export async function pngOf(_svg: Svg, frame: View): Promise<Uint8Array<ArrayBuffer>> {
  const svg = (frame as unknown as HTMLElement).getElementsByTagName("svg")[0];
  // Sizes and styles are read first: by the time that the fonts are in, the leader may have left the screen.
  const canvas = new OffscreenCanvas(svg.clientWidth, svg.clientHeight);
  const painters = [...svg.querySelectorAll("path, text")].map(painterOf);
  const texts = [...svg.querySelectorAll("text")];
  await Promise.all(
    texts.map((text) => document.fonts.load(fontOf(getComputedStyle(text)), text.textContent)),
  );
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The picture could not be drawn");
  const { width, height } = svg.viewBox.baseVal;
  pen.scale(canvas.width / width, canvas.height / height);
  for (const paint of painters) paint(pen);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
