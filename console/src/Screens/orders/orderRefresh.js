/** Query options for data that changes whenever a phone syncs. */
export const AUTO_REFRESH = { refetchInterval: 15_000 };
