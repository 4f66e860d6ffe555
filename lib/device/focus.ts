/** Moves a hardware keyboard's focus to the view with this id, which only a browser lets an app do. */
export function focusOn(_id: string) {}

export const isKeyboardInUse = (): boolean => false;
