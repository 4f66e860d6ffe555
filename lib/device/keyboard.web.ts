export function onHardwareKey(listener: (key: string) => void): () => void {
  const relay = (event: KeyboardEvent) => {
    if (!event.repeat && !event.ctrlKey && !event.metaKey) listener(event.key);
  };
  window.addEventListener("keydown", relay);
  return () => window.removeEventListener("keydown", relay);
}
