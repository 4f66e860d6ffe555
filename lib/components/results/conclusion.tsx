import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { textWidth } from "@/lib/charts/text";
import { phrase } from "@/lib/i18n";
import type { StudyReport } from "@/lib/records/results";
import { AppText } from "../basics/app-text";
import { Callout } from "../basics/callout";
import { layout, Surface } from "../basics/layout";

const PADDING = 20;
/** The verdict's size at its largest, for a screen shown on a projector. The other sizes follow it. */
const LARGEST = 80;
const SMALLEST = 30;
/** So many of the verdict's characters make the width: more where a count shares its line. */
const SIZES_ACROSS = { counted: 11, plain: 8 };
const LONGEST_LARGE_HEADLINE = 60;

const sized = (fontSize: number, leading = 1.2) => ({ fontSize, lineHeight: leading * fontSize });

interface Props {
  /** What the verdict is of. */
  subjects?: string[];
  report: StudyReport;
  width: number;
}

/** The count, the verdict and what they mean, as large as the width allows. */
export function Conclusion({ subjects = [], report, width }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { lead, interim, cautions, notes } = report;
  const verdict = phrase(report.verdict.label);
  const [headline, ...explanation] = report.conclusion.map(phrase);
  const room = (width - 2 * PADDING) / fontScale;
  const size = Math.max(
    SMALLEST,
    Math.min(LARGEST, room / SIZES_ACROSS[lead ? "counted" : "plain"]),
  );
  const verdictSize = Math.max(SMALLEST, Math.min(size, room / textWidth(verdict, 1)));
  const headlineSize = headline.length > LONGEST_LARGE_HEADLINE ? 22 : Math.max(22, 0.42 * size);

  return (
    <Surface style={styles.surface}>
      <View style={[styles.line, styles.names]}>
        {subjects.map((subject, index) => (
          <AppText key={index} colour="softInk" style={layout.shrink}>
            {subject}
          </AppText>
        ))}
      </View>
      {lead && (
        <AppText colour="softInk" style={sized(Math.max(17, 0.3 * size), 1.4)}>
          {phrase(lead.label)}
        </AppText>
      )}
      <View style={[styles.line, { columnGap: 0.5 * size }]}>
        {lead && (
          <View style={[styles.line, layout.shrink]}>
            <AppText bold style={sized(1.3 * size, 1.1)}>
              {lead.count}
            </AppText>
            <AppText style={sized(0.6 * size)}>{phrase(lead.outOf)}</AppText>
          </View>
        )}
        <AppText
          bold
          colour={report.verdict.found ? "accentInk" : "ink"}
          style={[layout.shrink, sized(verdictSize)]}
        >
          {verdict}
        </AppText>
        {interim && (
          <AppText bold colour="caution" style={sized(Math.max(20, 0.45 * size))}>
            {t("results.interim")}
          </AppText>
        )}
      </View>
      <AppText bold level={2} style={sized(headlineSize, 1.45)}>
        {headline}
      </AppText>
      <AppText>{explanation.join("\n")}</AppText>
      {notes.length > 0 && <AppText colour="softInk">{notes.map(phrase).join("\n")}</AppText>}
      {cautions.map((caution, index) => (
        <Callout key={index} text={phrase(caution)} />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { padding: PADDING, gap: 6 },
  names: { columnGap: 17 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
});
