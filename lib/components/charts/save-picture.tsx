import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type Svg from "react-native-svg";
import type { Drawing } from "@/lib/charts/shapes";
import { drawStandalone } from "@/lib/charts/standalone";
import { pixelsPerPoint, pngOf } from "@/lib/device/png";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { exportFile } from "@/lib/state/export-thunks";
import type { Chart } from "@/lib/study/report";
import { PaletteContext, PALETTES } from "@/lib/theme";
import { IconAction } from "../basics/button";
import { Picture } from "./picture";

const CANVAS = { width: 752, height: 480, size: 16, words: phrase };
/** In pixels. A taller bitmap than this is more than a tablet will draw. */
const LARGEST = { width: 1600, height: 8000 };

function Exposure({
  drawing,
  onReady,
}: {
  drawing: Drawing;
  onReady: (svg: Svg, frame: View) => void;
}) {
  const svg = useRef<Svg>(null);
  const frame = useRef<View>(null);
  const scale =
    Math.min(LARGEST.width / drawing.width, LARGEST.height / drawing.height) / pixelsPerPoint();
  // A tablet can only make a picture of a view that it has drawn, so one point of it is on screen.
  return (
    <View aria-hidden style={styles.pinhole}>
      <View
        ref={frame}
        style={{ width: scale * drawing.width }}
        onLayout={() => svg.current && frame.current && onReady(svg.current, frame.current)}
      >
        <PaletteContext value={PALETTES.light}>
          <Picture ref={svg} drawing={drawing} scale={scale} />
        </PaletteContext>
      </View>
    </View>
  );
}

/** Saves a chart as a PNG for a slide: on white, with its title and legend. */
export function SavePicture({ chart, subject }: { chart: Chart; subject: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const title = phrase(chart.title);

  function save(svg: Svg, frame: View) {
    const picture = () => pngOf(svg, frame).finally(() => setDrawing(null));
    void dispatch(exportFile(`${subject} ${title}`, "picture.file", "png", picture));
  }

  return (
    <View style={styles.atEnd}>
      <IconAction
        icon="image-outline"
        size={24}
        label={t("picture.save", { title })}
        onPress={() => setDrawing(drawStandalone(chart, subject, CANVAS))}
      />
      {drawing && <Exposure drawing={drawing} onReady={save} />}
    </View>
  );
}

const styles = StyleSheet.create({
  atEnd: { marginLeft: "auto" },
  pinhole: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
