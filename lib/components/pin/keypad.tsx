import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { onHardwareKey } from "@/lib/device/keyboard";
import { PIN_LENGTH } from "@/lib/state/pin-slice";
import { range } from "@/lib/stats/arrays";
import { CORNER, usePalette } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { welcomeRepeat } from "../basics/double-taps";
import { Icon } from "../basics/icon";
import { Tappable } from "../basics/tappable";

const ERASE = "Backspace";
const KEYS = [..."1234567890", ERASE];

interface Props {
  title: string;
  error?: string;
  disabled?: boolean;
  /** Called on the last digit. The keypad ignores keys until it has settled. */
  onEntered: (digits: string) => Promise<void>;
}

export function Keypad({ title, error, disabled, onEntered }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  // A ref, so that taps faster than a render are not lost, and so that the digits never reach the page.
  const digits = useRef("");
  const [length, setLength] = useState(0);

  function show(next: string) {
    digits.current = next;
    setLength(next.length);
  }

  function press(key: string) {
    if (disabled || digits.current.length === PIN_LENGTH || !KEYS.includes(key)) return;
    show(key === ERASE ? digits.current.slice(0, -1) : digits.current + key);
    if (digits.current.length < PIN_LENGTH) welcomeRepeat();
    else void onEntered(digits.current).finally(() => show(""));
  }

  const pressHardwareKey = useEffectEvent((key: string) => press(key.normalize("NFKC")));
  useEffect(() => onHardwareKey((key) => pressHardwareKey(key)), []);

  return (
    <View style={styles.pad}>
      <AppText centred size="large" level={2}>
        {title}
      </AppText>
      <View accessible role="img" aria-label={t("pin.entered", { n: length })} style={styles.dots}>
        {range(PIN_LENGTH).map((place) => (
          <View
            key={place}
            style={[
              styles.dot,
              { borderColor: palette.accentInk },
              place < length && { backgroundColor: palette.accentInk },
            ]}
          />
        ))}
      </View>
      <AppText centred aria-live="polite" colour="danger">
        {error ?? "\u00a0"}
      </AppText>
      <View style={styles.keys}>
        {KEYS.map((key) => (
          <Tappable
            key={key}
            aria-label={key === ERASE ? t("pin.erase") : key}
            disabled={disabled}
            onPress={() => press(key)}
            style={[
              styles.key,
              key !== ERASE && { backgroundColor: disabled ? palette.inactive : palette.surface },
            ]}
          >
            {key === ERASE ? (
              <Icon name="backspace-outline" size={30} />
            ) : (
              <AppText bold size="title" colour={disabled ? "softInk" : "ink"}>
                {key}
              </AppText>
            )}
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: "center", gap: 12 },
  dots: { flexDirection: "row", gap: 20, paddingTop: 4 },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2 },
  keys: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 12,
    width: 3 * 96 + 2 * 12,
  },
  key: {
    width: 96,
    minHeight: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER,
  },
});
