import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type MetadataTags
} from "mediabunny";

const FRAME_RATE = 25;

/** Returns a valid 640 × 360 MP4 container whose frames are filler bytes, so it does not play. */
export async function createFillerVideo(
  frameCount: number,
  frameBytes: number,
  tags: MetadataTags = {}
): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new EncodedVideoPacketSource("vp9");
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  output.setMetadataTags(tags);
  await output.start();
  const decoderConfig = { codec: "vp09.00.10.08", codedWidth: 640, codedHeight: 360 };
  for (let index = 0; index < frameCount; index++) {
    await source.add(
      new EncodedPacket(new Uint8Array(frameBytes), "key", index / FRAME_RATE, 1 / FRAME_RATE),
      { decoderConfig }
    );
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
