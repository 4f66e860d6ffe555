import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSteady } from "@/lib/hooks/use-steady";
import { phraseOf } from "@/lib/i18n";
import type { Roster } from "@/lib/records/roster";
import type { roundsOf } from "@/lib/records/rounds";
import type { Person } from "@/lib/study/shapes";
import { CORNER, READABLE_WIDTH, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Tappable } from "../basics/tappable";
import { PeopleList } from "../people/people-list";

const NARROWEST_NAME = 230;

interface NameProps {
  person: Person;
  counted: number;
  left: number;
  columns: number;
  onPick: (person: Person) => unknown;
}

const Name = memo(function Name({ person, counted, left, columns, onPick }: NameProps) {
  const { surface, inactive } = usePalette();
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Tappable
        disabled={left === 0}
        onPress={() => onPick(person)}
        style={[styles.name, { backgroundColor: left === 0 ? inactive : surface }]}
      >
        <AppText bold centred size="title" colour={left === 0 ? "softInk" : "ink"}>
          {person.name}
        </AppText>
        {counted > 0 && (
          <AppText centred size="small" colour="softInk">
            {left === 0 ? phraseOf("serving.served") : phraseOf("booth.left", { n: left })}
          </AppText>
        )}
      </Tappable>
    </View>
  );
});

interface Props {
  people: Roster;
  roundsOfPerson: ReturnType<typeof roundsOf>;
  onPick: (person: Person) => void;
}

/** Names keep their places as people finish, so that nobody taps a neighbour's. */
export function BoothNames({ people, roundsOfPerson, onPick }: Props) {
  const pick = useSteady(onPick);
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor(Math.min(width, READABLE_WIDTH) / fontScale / NARROWEST_NAME),
  );
  return (
    <PeopleList people={people} columns={columns}>
      {(person) => (
        <Name person={person} {...roundsOfPerson(person.id)} columns={columns} onPick={pick} />
      )}
    </PeopleList>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 4 },
  name: { flex: 1, justifyContent: "center", minHeight: 84, padding: 8, borderRadius: CORNER },
});
