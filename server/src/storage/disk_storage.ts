import { randomUUID } from "node:crypto";
import { copyFile, mkdir, open, rename, rm } from "node:fs/promises";
import path from "node:path";
import { getRelativePath, type FileStorage } from "./file_storage";

async function flushFile(filePath: string): Promise<void> {
  const file = await open(filePath, "r+");
  await file.sync().finally(() => file.close());
}

export function createDiskStorage(rootDirectory: string): FileStorage {
  const getFilePath = (key: string): string => path.join(rootDirectory, getRelativePath(key));

  return {
    async storeFile(key, sourcePath) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await copyFile(sourcePath, temporaryPath);
        await flushFile(temporaryPath);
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
