import * as SecureStore from "expo-secure-store";

const KEY = "pin";

export const vault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (text: string) =>
    SecureStore.setItemAsync(KEY, text, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
