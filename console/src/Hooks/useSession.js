import { createContext, useContext } from "react";

export const SessionContext = createContext(null);

/** Returns `{ admin, distributor, isExpired }` on any signed-in page. */
export const useSession = () => useContext(SessionContext);
