import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Client } from "minio";
import { findFreePort, startChildProcess } from "../../dev/child_process";

const BUCKET = "tradehall";
const CREDENTIALS = { accessKey: "test-access-key", secretKey: "test-secret-key" };
const OTHER_PORT_FLAGS = [
  "master.port",
  "master.port.grpc",
  "volume.port",
  "volume.port.grpc",
  "filer.port",
  "filer.port.grpc",
  "s3.port.grpc"
];

/** Starts SeaweedFS on loopback, with one bucket for all test files. */
export default async function startS3Server(project) {
  const directory = await mkdtemp(path.join(tmpdir(), "tradehall-s3-"));
  const configPath = path.join(directory, "s3.json");
  const identity = {
    name: "test",
    credentials: [CREDENTIALS],
    actions: ["Admin", "Read", "Write"]
  };
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));
  const [port, ...otherPorts] = await Promise.all(
    ["s3.port", ...OTHER_PORT_FLAGS].map(findFreePort)
  );
  const client = new Client({ ...CREDENTIALS, endPoint: "127.0.0.1", port, useSSL: false });

  const server = await startChildProcess(
    [
      "weed",
      "server",
      "-filer",
      "-s3",
      `-dir=${directory}`,
      "-ip=127.0.0.1",
      "-ip.bind=127.0.0.1",
      "-master.telemetry=false",
      "-master.volumeSizeLimitMB=64",
      "-volume.max=32",
      `-s3.config=${configPath}`,
      `-s3.port=${port}`,
      "-s3.port.iceberg=0",
      ...OTHER_PORT_FLAGS.map((flag, index) => `-${flag}=${otherPorts[index]}`)
    ],
    async () => {
      if (!(await client.bucketExists(BUCKET))) await client.makeBucket(BUCKET);
      await client.putObject(BUCKET, "ready", "ready");
      return true;
    }
  );
  project.provide("s3Settings", {
    S3_BUCKET_URL: `http://127.0.0.1:${port}/${BUCKET}`,
    S3_ACCESS_KEY: CREDENTIALS.accessKey,
    S3_SECRET_KEY: CREDENTIALS.secretKey
  });
  return async () => {
    await server.stop("SIGKILL");
    await rm(directory, { recursive: true });
  };
}
