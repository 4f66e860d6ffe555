import { localTime } from "./figures";

export const toTheMinute = (iso: string) => localTime(iso).slice(0, -":00".length);
export const toTheDay = (iso: string) => localTime(iso).slice(0, "2027-01-01".length);
