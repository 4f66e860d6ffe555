import { StyleSheet, View, type ViewProps } from "react-native";
import { phraseOf } from "@/lib/i18n";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import { CORNER, TOUCH_SIZE, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Tappable } from "../basics/tappable";

export interface KeyPress {
  key: string;
  repeat?: boolean;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  preventDefault(): void;
  stopPropagation(): void;
}

interface Props extends Pick<ViewProps, "onFocus" | "style"> {
  label: string;
  view: Pick<DiscriminationView, "reference" | "codes" | "offersNoPreference">;
  mark: number | null;
  onMark: (mark: number) => void;
  disabled?: boolean;
  /** Given, the group is one stop for the Tab key, and its owner handles the other keys. */
  keyboard?: { idOf: (place: number) => string; onKey: (event: KeyPress, place: number) => void };
}

/** A ballot's choices in its own order, as a radio group. */
export function BallotChoices({ label, view, mark, onMark, disabled, keyboard, ...group }: Props) {
  const palette = usePalette();
  const { reference, codes, offersNoPreference } = view;
  const choices = offersNoPreference ? [...codes, phraseOf("sheet.noPreference")] : codes;
  const resting = {
    backgroundColor: palette.surface,
    borderColor: disabled ? palette.hairline : palette.outline,
  };
  const chosen = { backgroundColor: palette.accent, borderColor: palette.accent };
  return (
    <View role="radiogroup" aria-label={label} {...group} style={[styles.group, group.style]}>
      {reference !== null && (
        <AppText centred size="title" colour="softInk" style={styles.reference}>
          {reference}
        </AppText>
      )}
      {choices.map((choice, place) => (
        <Tappable
          key={place}
          role="radio"
          aria-label={choice}
          aria-checked={mark === place}
          disabled={disabled}
          {...(keyboard && {
            id: keyboard.idOf(place),
            tabIndex: place === (mark ?? 0) && !disabled ? 0 : -1,
            // Ahead of the control's own handler, to which Enter is a press.
            onKeyDownCapture: (event: KeyPress) => keyboard.onKey(event, place),
          })}
          onPress={() => onMark(place)}
          style={[
            styles.choice,
            place === codes.length && styles.neither,
            mark === place ? chosen : resting,
          ]}
        >
          <AppText
            bold
            centred
            size={place < codes.length ? "title" : "small"}
            colour={mark === place ? "onAccent" : disabled ? "softInk" : "ink"}
          >
            {choice}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: 8 },
  reference: { flex: 1, alignSelf: "center" },
  neither: { flex: 1.6 },
  choice: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: CORNER,
    outlineOffset: 1,
  },
});
