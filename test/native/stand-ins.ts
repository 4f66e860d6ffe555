// Stand-ins for the native modules, written from their type declarations. They show that the
// app's tablet branches run, not that a real tablet answers the same way.

const mockTablet = () => jest.requireActual("./tablet").tablet;

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-simple-toast", () => ({
  __esModule: true,
  default: { show: jest.fn(), LONG: 1 },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-font", () => ({ loadAsync: async () => undefined }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(async () => mockTablet().database) }));

// The app keeps one launcher for its process, which here ends when a test clears `tablet.process`.
jest.mock("@/lib/state/launch", () => {
  const { createLauncher } = jest.requireActual("@/lib/state/launch");
  const current = (_, name) => (mockTablet().process ??= createLauncher())[name];
  return { createLauncher: () => new Proxy({}, { get: current }) };
});

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

jest.mock("expo-asset", () => ({
  Asset: { fromModule: (path) => ({ downloadAsync: async () => ({ localUri: path }) }) },
}));

// jest-expo's own digest is "", which would make every PIN match.
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest("hex"),
    getRandomValues: crypto.randomFillSync,
    randomUUID: crypto.randomUUID,
  };
});

jest.mock("expo-secure-store", () => ({
  async getItemAsync(key) {
    if (mockTablet().keychainFails) throw new Error("Keychain unavailable");
    return mockTablet().keychain.get(key) ?? null;
  },
  setItemAsync: async (key, text) => void mockTablet().keychain.set(key, text),
  deleteItemAsync: async (key) => void mockTablet().keychain.delete(key),
}));

jest.mock("expo-file-system", () => {
  const { readFileSync } = jest.requireActual("node:fs");
  const files = () => mockTablet().files;

  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return [...files().keys()].some((uri) => uri.startsWith(this.uri));
    }
    get size() {
      return Buffer.byteLength(this.textSync());
    }
    create() {}
    delete() {
      for (const uri of files().keys()) if (uri.startsWith(this.uri)) files().delete(uri);
    }
    write(text) {
      if (mockTablet().diskIsFull) throw new Error("No space left on device");
      files().set(this.uri, text);
    }
    textSync = () => files().get(this.uri) ?? readFileSync(this.uri, "utf8");
    text = async () => this.textSync();
    bytes = async () => new TextEncoder().encode(this.textSync());
  }

  return { File: Entry, Directory: Entry, Paths: { cache: "cache", document: "documents" } };
});
