import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

interface Props {
  icon: IconName;
  title: string;
  body?: string;
}

/** An empty or failed state: what is so, and (as children) what to do next. */
export function Explanation({ icon, title, body, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.frame}>
      <View style={styles.icon}>
        <Icon name={icon} size={72} colour="accentInk" />
      </View>
      <AppText bold centred size="title" level={2}>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText centred colour="softInk">
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 540,
    gap: 16,
    paddingVertical: 32,
  },
  icon: { alignItems: "center" },
});
