import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import type { FileStorage } from "./file_storage";

export function createDiskStorage(rootDirectory: string): FileStorage {
  // Two-character subdirectories keep the size of each directory small.
  const getFilePath = (key: string): string => path.join(rootDirectory, key.slice(0, 2), key);

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await pipeline(content, createWriteStream(temporaryPath, { flush: true }));
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async readFile(key, range) {
      const file = await open(getFilePath(key));
      return file.createReadStream(range);
    },
    deleteFile: key => rm(getFilePath(key), { force: true })
  };
}
