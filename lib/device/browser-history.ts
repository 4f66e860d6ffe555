import { BackHandler } from "react-native";

/** An installed app has no tab to close, and the navigator sees every Back. */
export function holdPage(_onBack: () => void): () => void {
  return () => undefined;
}

/** Until the result is called, Android's Back does not leave the app for the home screen. */
export function ignoreBack(): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
  return () => subscription.remove();
}
