/** Reports keys pressed on a hardware keyboard, which React Native does only within a text field. */
export function onHardwareKey(_listener: (key: string) => void): () => void {
  return () => undefined;
}
