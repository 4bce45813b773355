export const DELIVERY_RUNS_ERRORS = {} as const;
