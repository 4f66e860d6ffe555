import { createContext } from "react";

/** The open item that the panelist asked to be shown. Each request is a new object, so asking again scrolls again. */
export const SoughtItemContext = createContext<{ item: number } | null>(null);
