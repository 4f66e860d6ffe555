import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { phrase } from "@/lib/i18n";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../../basics/app-text";
import { Icon } from "../../basics/icon";
import type { SheetProps } from "../parts";
import { Choice, choiceInk } from "../shared/choice";
import { Instruction } from "../shared/instruction";
import { AddedQuestions } from "./added-questions";

const LARGEST_CODE = 76;

interface CupProps {
  code: string;
  place: number;
  chosen: boolean;
  onMark: (item: number, mark: number) => void;
}

function useCardLook() {
  const { width, height } = useWindowDimensions();
  // Already as large as its card allows, so the code does not grow with the text size.
  const fontSize = Math.min(LARGEST_CODE, width / 11);
  return {
    card: [styles.card, { minHeight: Math.min(width / 3, height / 4) }],
    codeProps: {
      bold: true,
      allowFontScaling: false,
      style: { fontSize, lineHeight: 1.3 * fontSize },
    },
  };
}

/** A tap redraws only the cups that it changes. */
const Cup = memo(function Cup({ code, place, chosen, onMark }: CupProps) {
  const { card, codeProps } = useCardLook();
  return (
    <Choice label={code} chosen={chosen} onPress={() => onMark(0, place)} style={card}>
      <AppText {...codeProps} colour={choiceInk(chosen)}>
        {code}
      </AppText>
      <Icon
        name={chosen ? "check-circle" : "circle-outline"}
        size={28}
        colour={chosen ? "onAccent" : "outline"}
      />
    </Choice>
  );
});

function ReferenceCup({ code }: { code: string }) {
  const { t } = useTranslation();
  const { card, codeProps } = useCardLook();
  return (
    <View style={[card, styles.reference, { borderColor: usePalette().outline }]}>
      <AppText {...codeProps} colour="softInk">
        {code}
      </AppText>
      <AppText centred colour="softInk">
        {t("sheet.reference")}
      </AppText>
    </View>
  );
}

function FirstQuestion({ view, marks: [mark], onMark }: SheetProps<DiscriminationView>) {
  const { t } = useTranslation();
  const { task, questions, reference, codes, offersNoPreference } = view;
  const undecided = mark === codes.length;

  return (
    <>
      <Instruction
        text={phrase(questions[0].instruction)}
        help={`${t(`sheet.${task}.order`)}\n${t(offersNoPreference ? "sheet.mayAbstain" : "sheet.mustGuess")}`}
      />
      <View role="radiogroup" aria-label={t("sheet.answer")} style={styles.answers}>
        <View style={styles.cups}>
          {reference !== null && <ReferenceCup code={reference} />}
          {codes.map((code, place) => (
            <Cup key={code} code={code} place={place} chosen={mark === place} onMark={onMark} />
          ))}
        </View>
        {offersNoPreference && (
          <Choice
            label={t("sheet.noPreference")}
            chosen={undecided}
            onPress={() => onMark(0, codes.length)}
            style={styles.neither}
          >
            <AppText size="large" colour={choiceInk(undecided)}>
              {t("sheet.noPreference")}
            </AppText>
          </Choice>
        )}
      </View>
    </>
  );
}

export function DiscriminationSheet(props: SheetProps<DiscriminationView>) {
  return props.page === 0 ? <FirstQuestion {...props} /> : <AddedQuestions {...props} />;
}

const styles = StyleSheet.create({
  answers: { gap: 12 },
  cups: { flexDirection: "row", gap: 12 },
  card: { flex: 1, gap: 8 },
  reference: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: CORNER,
  },
  neither: { minHeight: 64 },
});
