/** What a purge and a data export do with one foreign key to `users`. In each statement, $1 is the user's id. */
export interface UserDataRule {
  reference: `${string}.${string}`;
  /** Null keeps the rows, which then refer to the anonymised user. */
  purgeStatement: string | null;
  /** Null leaves the rows out of the export. */
  export: { name: string; query: string } | null;
}
