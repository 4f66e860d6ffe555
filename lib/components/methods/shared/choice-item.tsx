import equal from "fast-deep-equal";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { range } from "@/lib/stats/arrays";
import { decimal } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { TOUCH_SIZE, WIDE_WIDTH } from "@/lib/theme";
import { AppText } from "../../basics/app-text";
import { layout } from "../../basics/layout";
import { Choice, choiceInk } from "./choice";
import { ItemCard, type ItemCardProps } from "./item-card";

export interface Step {
  mark: number;
  /** Where it holds zero-width spaces, it wraps at those alone. */
  text: string;
  /** For a screen reader, where the text alone is ambiguous. */
  spoken?: string;
}

export function numberedSteps(
  { min, max }: Bounds,
  textOf = (mark: number) => decimal(mark, 0),
): Step[] {
  return range(max - min + 1).map((index) => ({ mark: min + index, text: textOf(min + index) }));
}

interface Props extends Omit<ItemCardProps, "answered"> {
  /** What the group of choices is about, for a screen reader. */
  label: string;
  steps: Step[];
  /** The steps are words on one scale, so they are set small and never wrap. */
  worded?: boolean;
  mark: number | null;
  onMark: (item: number, mark: number) => void;
}

const BREAK = "\u200b";
const GAP = 4;
const ROOM_FOR_BODY_TEXT = 80;
const PAGE_AND_CARD_PADDING = 56;

/** A question answered by one of a row of steps. A tap redraws only the question that it answers. */
export const ChoiceItem = memo(function ChoiceItem({
  label,
  steps,
  worded,
  mark,
  onMark,
  ...card
}: Props) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, WIDE_WIDTH) - PAGE_AND_CARD_PADDING;
  const lines = worded
    ? 1
    : Math.ceil((steps.length * (TOUCH_SIZE * fontScale + GAP) - GAP) / room);
  const wordSize = room / steps.length / fontScale < ROOM_FOR_BODY_TEXT ? "small" : "body";
  const perLine = Math.ceil(steps.length / lines);
  return (
    <ItemCard {...card} answered={mark !== null}>
      <View role="radiogroup" aria-label={label} style={styles.steps}>
        {steps.map((step) => (
          <View
            key={step.mark}
            style={[styles.slot, { width: `${Math.floor(10000 / perLine) / 100}%` }]}
          >
            <Choice
              label={step.spoken ?? step.text.replaceAll(BREAK, "")}
              chosen={step.mark === mark}
              clashes={card.clashes}
              onPress={() => onMark(card.item, step.mark)}
              style={styles.step}
            >
              {step.text.split(BREAK).map((piece) => (
                <AppText
                  key={piece}
                  centred
                  bold={!worded}
                  size={worded ? wordSize : "large"}
                  colour={choiceInk(step.mark === mark, card.clashes)}
                  style={layout.shrink}
                >
                  {piece}
                </AppText>
              ))}
            </Choice>
          </View>
        ))}
      </View>
    </ItemCard>
  );
}, equal);

const styles = StyleSheet.create({
  steps: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2, paddingTop: 4 },
  slot: { padding: GAP / 2 },
  step: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    minHeight: 60,
    paddingVertical: 4,
  },
});
