import { useState } from "react";
import { useWindowDimensions } from "react-native";

/**
 * The props of a text input that keeps its own text: a controlled value breaks Japanese composition on iOS.
 * A tablet puts `defaultValue` back whenever the text's size or colours change, so just then it catches up.
 */
export function useKeptText(initial: string, colours: string[], onChange: (text: string) => void) {
  const look = [useWindowDimensions().fontScale, ...colours].join();
  const [typed, setTyped] = useState(initial);
  const [given, setGiven] = useState({ look, text: initial });
  if (given.look !== look) setGiven({ look, text: typed });

  return {
    defaultValue: given.text,
    onChangeText: (text: string) => {
      setTyped(text);
      onChange(text);
    },
  };
}
