// Runs before the file watcher, which would otherwise keep `npm run dev` alive after this failure.
import { createDevDatabaseIfMissing } from "./database";

await createDevDatabaseIfMissing().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
