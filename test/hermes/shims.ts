// What the app has on a tablet, and the older command-line Hermes lacks. Nothing else belongs here.
import { TextDecoder } from "../../node_modules/expo/src/winter/TextDecoder";

class TextEncoder {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String, Uint8Array])
  Object.defineProperty(prototype, "at", { value: at });

const ignore = () => undefined;
Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  console: { log: ignore, info: ignore, warn: ignore, error: ignore },
});
