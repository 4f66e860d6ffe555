import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { holdPage } from "@/lib/device/browser-history";

/** Holds up any way of leaving the screen while `unsaved`, until the user has chosen. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<Parameters<typeof navigation.dispatch>[0] | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  useEffect(
    () => (unsaved ? holdPage(() => navigation.goBack()) : undefined),
    [unsaved, navigation],
  );
  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => held && navigation.dispatch(held),
  };
}
