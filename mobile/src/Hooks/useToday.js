import { formatDateKey } from "../Formats/dates.js";
import { useStartOf } from "./useStartOf.js";

/** Returns the phone's date as "YYYY-MM-DD", and renders again at midnight. */
export const useToday = () => formatDateKey(useStartOf("day"));
