import { asBars } from "@/lib/export/bar-figures";
import { phrase } from "@/lib/i18n";
import type { Chart } from "@/lib/study/report";
import { Section, Surface } from "../basics/layout";
import { HintButton } from "../hints/hint-button";
import { Bars } from "./bars";
import { Lines } from "./lines";

export function ReportChart({ chart }: { chart: Chart }) {
  const title = phrase(chart.title);
  const hint = "hint" in chart ? chart.hint : undefined;
  return (
    <Section title={title} beside={hint && <HintButton id={hint} topic={title} />}>
      <Surface>
        {chart.kind === "bars" ? (
          <Bars chart={chart} />
        ) : chart.kind === "numberLine" ? (
          <Bars chart={asBars(chart)} />
        ) : (
          <Lines chart={chart} />
        )}
      </Surface>
    </Section>
  );
}
