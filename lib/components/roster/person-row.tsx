import { memo } from "react";
import { StyleSheet } from "react-native";
import { phraseOf } from "@/lib/i18n";
import type { Attendance } from "@/lib/storage/repositories";
import type { Person } from "@/lib/study/shapes";
import { toTheDay } from "@/lib/study/times";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Tag } from "../basics/callout";
import { layout } from "../basics/layout";
import { Tappable } from "../basics/tappable";

interface Props {
  person: Person;
  attendance?: Attendance;
  onPress: (person: Person) => unknown;
}

export const PersonRow = memo(function PersonRow({ person, attendance, onPress }: Props) {
  return (
    <Tappable
      onPress={() => onPress(person)}
      style={[layout.wrap, styles.row, { backgroundColor: usePalette().surface }]}
    >
      <AppText size="large" style={layout.shrink}>
        {person.name}
      </AppText>
      {person.standing === "retired" && <Tag tone="quiet" text={phraseOf("people.retired")} />}
      {attendance && (
        <AppText size="small" colour="softInk" style={styles.attendance}>
          {phraseOf("people.attendance", {
            n: attendance.studies,
            day: toTheDay(attendance.lastAt),
          })}
        </AppText>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    alignContent: "center",
    marginBottom: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNER,
  },
  attendance: { marginLeft: "auto" },
});
