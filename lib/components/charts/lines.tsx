import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWidth } from "@/lib/hooks/use-width";
import { phrase } from "@/lib/i18n";
import type { LineChart } from "@/lib/study/report";
import { AppText } from "../basics/app-text";
import { Legend, SWATCH } from "./legend";
import { Profile } from "./profile";
import { Radar } from "./radar";
import { SeriesLine } from "./series-line";

export interface LinePlotProps {
  chart: LineChart;
  width: number;
  /** The series brought forward, if any. */
  focus: number | null;
}

const MIDDLE = SWATCH.height / 2;

/** A plot with one line for each sample, and the legend that picks one out. */
export function Lines({ chart }: { chart: LineChart }) {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const [focus, setFocus] = useState<number | null>(null);
  const Plot = chart.kind === "radar" ? Radar : Profile;
  return (
    <>
      <Legend
        focus={{ index: focus, onChange: setFocus }}
        entries={chart.series.map(({ label }, index) => ({
          label,
          swatch: (
            <SeriesLine
              index={index}
              points={[
                [0, MIDDLE],
                [SWATCH.width, MIDDLE],
              ]}
              marks={[[SWATCH.width / 2, MIDDLE]]}
            />
          ),
        }))}
      />
      <AppText size="small" colour="softInk">
        {t("chart.tapLegend")}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t("chart.seeTable", { title: phrase(chart.title) })}
        onLayout={onLayout}
      >
        {width > 0 && <Plot chart={chart} width={width} focus={focus} />}
      </View>
    </>
  );
}
