import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../basics/app-text";

interface Props {
  text: string;
  help?: string;
  /** The code of the one sample that the page is about. */
  code?: string;
}

export function SampleCode({ code }: { code: string }) {
  return (
    <AppText bold centred style={styles.code}>
      {code}
    </AppText>
  );
}

export const Instruction = memo(function Instruction({ text, help, code }: Props) {
  return (
    <View style={styles.frame}>
      <AppText bold centred size="title" level={2}>
        {text}
      </AppText>
      {help !== undefined && (
        <AppText centred colour="softInk">
          {help}
        </AppText>
      )}
      {code !== undefined && <SampleCode code={code} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { gap: 8, paddingVertical: 12 },
  code: { fontSize: 56, lineHeight: 72 },
});
