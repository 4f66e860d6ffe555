import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { phrase } from "@/lib/i18n";
import { FONTS, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { along, ticksOf } from "./axis";
import type { LinePlotProps } from "./lines";
import { pathThrough, SeriesLine, type Point } from "./series-line";

const LARGEST_RADIUS = 240;
const SMALLEST_RADIUS = 90;
const LABEL_GAP = 14;

/** The QDA radar. Where names would squeeze it, the spokes are numbered and a key follows. */
export function Radar({ chart: { axis, scales, series }, width, focus }: LinePlotProps) {
  const palette = usePalette();
  // SVG text does not follow the system's text size by itself.
  const fontSize = 14 * useWindowDimensions().fontScale;
  const radiusBeside = (characters: number) =>
    Math.min(LARGEST_RADIUS, width / 2 - LABEL_GAP - characters * fontSize);
  const longestName = Math.max(...scales.map(({ name }) => name.length));
  const named =
    longestName <= 10 &&
    radiusBeside(longestName) >= SMALLEST_RADIUS * (scales.length > 12 ? 2 : 1);
  const radius = radiusBeside(named ? longestName : 2);
  const centre: Point = [width / 2, radius + LABEL_GAP + 1.5 * fontSize];

  const angleOf = (spoke: number) => (2 * Math.PI * spoke) / scales.length;
  const at = (spoke: number, distance: number): Point => [
    centre[0] + distance * Math.sin(angleOf(spoke)),
    centre[1] - distance * Math.cos(angleOf(spoke)),
  ];
  const ring = (valueAt: (spoke: number) => number) =>
    scales.map((_, spoke) => at(spoke, radius * along(axis, valueAt(spoke))));
  const grid = [
    ...ticksOf(axis).map((tick) =>
      pathThrough(
        ring(() => tick),
        true,
      ),
    ),
    ...scales.map((_, spoke) => pathThrough([centre, at(spoke, radius)])),
  ];
  const lowest = Math.max(...scales.map((_, spoke) => at(spoke, radius)[1]));

  return (
    <>
      <Svg width={width} height={lowest + LABEL_GAP + 1.5 * fontSize}>
        <Path d={grid.join("")} fill="none" stroke={palette.hairline} />
        {series.map(({ values }, index) => (
          <SeriesLine
            key={index}
            closed
            index={index}
            points={ring((spoke) => values[spoke])}
            faded={focus !== null && focus !== index}
          />
        ))}
        {ticksOf(axis).map((tick) => (
          <Text
            key={tick}
            x={centre[0] + 8}
            y={at(0, radius * along(axis, tick))[1] + 10}
            fontSize={0.85 * fontSize}
            fontFamily={FONTS.regular}
            fill={palette.softInk}
          >
            {String(tick)}
          </Text>
        ))}
        {scales.map(({ name }, spoke) => {
          const [x, y] = at(spoke, radius + LABEL_GAP);
          const side = Math.sin(angleOf(spoke));
          const anchor = Math.abs(side) < 0.01 ? "middle" : side > 0 ? "start" : "end";
          return (
            <Text
              key={spoke}
              x={x}
              y={y + fontSize * (0.35 - 0.4 * Math.cos(angleOf(spoke)))}
              textAnchor={anchor}
              fontSize={fontSize}
              fontFamily={FONTS.regular}
              fill={palette.ink}
            >
              {named ? name : String(spoke + 1)}
            </Text>
          );
        })}
      </Svg>
      <AppText centred size="small" colour="softInk">
        {phrase(axis.title)}
      </AppText>
      {!named && (
        <View style={styles.key}>
          {scales.map(({ name }, spoke) => (
            <AppText
              key={spoke}
              size="small"
              style={styles.name}
            >{`${spoke + 1}. ${name}`}</AppText>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, rowGap: 4, paddingTop: 12 },
  name: { maxWidth: "100%" },
});
