import { createContext, use } from "react";

/** Holds what the entry point hands to App: `{ services, nativeViews }`. */
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext).services;

/** Returns `{ DatePicker, Gradient }`, which take the props of datetimepicker and linear-gradient. */
export const useNativeViews = () => use(ServicesContext).nativeViews;
