import type { Ref } from "react";
import { View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import type { Drawing } from "@/lib/charts/shapes";
import { labelAttributes, pathAttributes } from "@/lib/charts/svg";
import { FONTS, usePalette } from "@/lib/theme";

const FADED = 0.12;

interface Props {
  drawing: Drawing;
  /** The series brought forward, if any. */
  focus?: number | null;
  scale?: number;
  ref?: Ref<Svg>;
}

/** A drawing as one SVG, which shrinks where it has a little less room than it was drawn for. */
export function Picture({
  drawing: { width, height, shapes },
  focus = null,
  scale = 1,
  ref,
}: Props) {
  const palette = usePalette();
  const isFaded = (series?: number) => focus !== null && series !== undefined && series !== focus;
  return (
    <View style={{ width: scale * width, maxWidth: "100%", height: scale * height }}>
      <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map((shape, index) =>
          shape.kind === "path" ? (
            <Path
              key={index}
              {...pathAttributes(shape, palette)}
              opacity={isFaded(shape.series) ? FADED : 1}
            />
          ) : (
            <Text
              key={index}
              {...labelAttributes(shape, palette)}
              fontFamily={shape.bold ? FONTS.bold : FONTS.regular}
            >
              {shape.text}
            </Text>
          ),
        )}
      </Svg>
    </View>
  );
}
