export interface Device {
  name: string;
  /** A BCP 47 tag, such as "en-GB". */
  locale: string;
  timeZone: string;
  /** The ISO 4217 code of the device's region, if it has one. */
  currency: string | null;
  /** Returns a random UUID. */
  generateId(): string;
}
