import "@/lib/i18n";
import { PortalHost } from "@rn-primitives/portal";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { Provider } from "react-redux";
import { CrashGuard } from "@/lib/components/shell/crash-guard";
import { ObstaclePage } from "@/lib/components/shell/obstacle-page";
import { useStackOptions } from "@/lib/components/shell/stack-options";
import { Themed } from "@/lib/components/shell/themed";
import { ignoreBack } from "@/lib/device/browser-history";
import { useLaunch } from "@/lib/hooks/use-launch";
import { useAppSelector } from "@/lib/hooks/use-store";

void SplashScreen.preventAutoHideAsync();

/** The lock mounts either the leader's routes or the panel, never both. */
function Routes({ locked }: { locked: boolean }) {
  return (
    <Stack screenOptions={{ ...useStackOptions(), gestureEnabled: false }}>
      <Stack.Protected guard={!locked}>
        <Stack.Screen name="(leader)" />
      </Stack.Protected>
      <Stack.Protected guard={locked}>
        <Stack.Screen name="panel" />
      </Stack.Protected>
    </Stack>
  );
}

function App() {
  const locked = useAppSelector((state) => state.panel.lock !== null);
  useEffect(() => (locked ? ignoreBack() : undefined), [locked]);
  return (
    <Themed choice={useAppSelector((state) => state.settings.theme)}>
      <CrashGuard>
        <Routes locked={locked} />
      </CrashGuard>
      <PortalHost />
    </Themed>
  );
}

export default function RootLayout() {
  const { outcome, retry } = useLaunch();

  useEffect(() => {
    if (outcome !== null) SplashScreen.hide();
  }, [outcome]);

  if (outcome === null) return null;
  if (typeof outcome === "string") {
    return (
      <Themed choice="system">
        <ObstaclePage obstacle={outcome} onRetry={retry} />
      </Themed>
    );
  }
  return (
    <Provider store={outcome}>
      <App />
    </Provider>
  );
}
