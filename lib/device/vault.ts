import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { hasRoom } from "./disk";
import { withReserve } from "./reserve";

const KEY = "pin";
const ROOM_NEEDED = 64 * 1024;

async function store(text: string) {
  // Android's store ignores a failed commit, and the lock would be gone at the next start.
  if (Platform.OS === "android" && !hasRoom(ROOM_NEEDED))
    throw new Error("No room for the secure store");
  await SecureStore.setItemAsync(KEY, text, {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
}

export const vault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (text: string) => withReserve(() => store(text)),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
