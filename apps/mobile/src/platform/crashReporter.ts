export interface CrashReporter {
  /** Never throws: a failure to send is ignored. */
  reportError(error: unknown): void;
}
