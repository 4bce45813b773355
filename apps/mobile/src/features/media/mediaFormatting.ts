import i18next from "i18next";

const KILOBYTE = 1024;

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < KILOBYTE
    ? i18next.t("media.kilobytes", { size: kilobytes })
    : i18next.t("media.megabytes", { size: Math.round(kilobytes / KILOBYTE) });
}
