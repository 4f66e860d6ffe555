import { StyleSheet, View } from "react-native";
import { letteredLabel } from "@/lib/study/samples";
import type { Sample, Tray } from "@/lib/study/shapes";
import { cupsInOrder } from "@/lib/study/trays";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";

/** Past this many cups, each gets a fixed share of the line so that they wrap into even columns. */
const MOST_IN_ONE_LINE = 4;

interface Props {
  tray: Tray;
  /** Given, each cup also says what to pour into it. */
  samples?: readonly Sample[];
  large?: boolean;
}

export function TrayCups({ tray, samples, large }: Props) {
  const { hairline } = usePalette();
  const cups = cupsInOrder(tray);
  return (
    <View style={styles.cups}>
      {cups.map(({ code, sample }) => (
        <View
          key={code}
          style={[
            styles.cup,
            cups.length > MOST_IN_ONE_LINE ? styles.many : styles.few,
            { borderColor: hairline },
          ]}
        >
          <AppText
            bold
            centred
            size={large && cups.length <= MOST_IN_ONE_LINE ? "display" : "large"}
          >
            {code}
          </AppText>
          {samples && (
            <AppText centred size="small">
              {letteredLabel(sample, samples[sample].label)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cups: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cup: { padding: 6, borderWidth: 1, borderRadius: CORNER },
  few: { flexGrow: 1, flexBasis: 96 },
  many: { width: 112 },
});
