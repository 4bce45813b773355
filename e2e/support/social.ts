import { openAppAs } from "./device";

/** For a page that has already opened signed out, and so has an installation id of its own. */
export async function openAppAsNewUser(page, user, path?) {
  await page.getByRole("textbox").waitFor();
  await page.evaluate(() => localStorage.removeItem("device:installationId"));
  await openAppAs(page, user, path);
}

/** Returns a file for a file chooser: one second of a canvas that changes colour. */
export async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 160, height: 120 });
    const context = canvas.getContext("2d");
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: "video/webm;codecs=vp9"
    });
    const recording = new Promise(
      resolve => (recorder.ondataavailable = ({ data }) => resolve(data))
    );
    recorder.start();
    for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
      context.fillStyle = `hsl(${frameIndex * 6} 70% 50%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return { name: "clip.webm", mimeType: "video/webm", buffer: Buffer.from(bytes) };
}
