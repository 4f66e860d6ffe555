import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSteady } from "@/lib/hooks/use-steady";
import { useAppSelector } from "@/lib/hooks/use-store";
import { isActive, type Roster } from "@/lib/records/roster";
import type { Person } from "@/lib/study/shapes";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Icon } from "../basics/icon";
import { layout } from "../basics/layout";
import { Overlay } from "../basics/overlay";
import { Page } from "../basics/page";
import { Tappable } from "../basics/tappable";
import { PeopleList } from "./people-list";

interface FrameProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Covers the screen, since a bottom sheet would draw every name. */
export function PickerPage({ title, onClose, footer, children }: FrameProps) {
  return (
    <Overlay title={title} onDismiss={onClose}>
      <Page covering unscrolled title={title} onBack={onClose} footer={footer}>
        {children}
      </Page>
    </Overlay>
  );
}

interface RowProps {
  person: Person;
  on: boolean;
  onToggle: (person: Person) => unknown;
}

const TickRow = memo(function TickRow({ person, on, onToggle }: RowProps) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={on}
      onPress={() => onToggle(person)}
      style={[layout.row, styles.row, { backgroundColor: usePalette().surface }]}
    >
      <Icon
        name={on ? "checkbox-marked" : "checkbox-blank-outline"}
        colour={on ? "accentInk" : "softInk"}
      />
      <AppText size="large" style={layout.fill}>
        {person.name}
      </AppText>
    </Tappable>
  );
});

interface Props {
  title: string;
  /** Null ticks everybody. */
  initial: readonly string[] | null;
  /** Gets the ids in the roster's order, or null for everybody. The picker closes if it gives true. */
  onAccept: (ids: string[] | null) => Promise<boolean>;
  onClose: () => void;
}

/** Ticks some of the active roster. */
export function PeoplePicker({ title, initial, onAccept, onClose }: Props) {
  const { t } = useTranslation();
  const people = useAppSelector((state) => state.roster).filter(isActive);
  const [ticked, setTicked] = useState(() => new Set(initial ?? people.map(({ id }) => id)));
  const chosen = people.filter(({ id }) => ticked.has(id)).map(({ id }) => id);

  function tick(some: Roster, on: boolean) {
    const next = new Set(ticked);
    for (const { id } of some) next[on ? "add" : "delete"](id);
    setTicked(next);
  }
  const toggle = useSteady((person: Person) => tick([person], !ticked.has(person.id)));
  const accept = async () =>
    (await onAccept(chosen.length === people.length ? null : chosen)) && onClose();

  return (
    <PickerPage
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t("people.take", { n: chosen.length })}
          disabled={chosen.length === 0}
          onPress={accept}
        />
      }
    >
      <PeopleList
        people={people}
        tools={(shown) => (
          <View style={layout.row}>
            <Button look="plain" label={t("people.tickAll")} onPress={() => tick(shown, true)} />
            <Button look="plain" label={t("people.tickNone")} onPress={() => tick(shown, false)} />
          </View>
        )}
      >
        {(person) => <TickRow person={person} on={ticked.has(person.id)} onToggle={toggle} />}
      </PeopleList>
    </PickerPage>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, marginBottom: 4, paddingHorizontal: 16, borderRadius: CORNER },
});
