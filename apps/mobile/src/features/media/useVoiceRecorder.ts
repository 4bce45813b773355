import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import type { LocalFile } from "../../platform/media";
import { useServices } from "../../services/appRuntime";
import { useSettingsPrompt } from "./useSettingsPrompt";

const TICK_INTERVAL_MS = 250;

interface VoiceRecorder {
  /** Null while nothing is being recorded. */
  elapsedMs: number | null;
  startRecording(): Promise<void>;
  /** Ignore the result to discard the recording. It is null if the recorder failed. */
  stopRecording(): Promise<{ file: LocalFile; durationMs: number } | null>;
}

export function useVoiceRecorder(): VoiceRecorder {
  const { t } = useTranslation();
  const recorder = useServices().microphone.useRecorder();
  const { showToast } = useFeedback();
  const promptForSettings = useSettingsPrompt();
  const [elapsedMs, setElapsedMs] = useState<number | null>(null);
  const isRecording = elapsedMs !== null;

  useEffect(() => {
    if (!isRecording) return;
    const startTime = Date.now();
    const interval = setInterval(
      () => setElapsedMs(current => (current === null ? null : Date.now() - startTime)),
      TICK_INTERVAL_MS
    );
    return () => clearInterval(interval);
  }, [isRecording]);

  return {
    elapsedMs,
    async startRecording() {
      try {
        if (await recorder.startRecording()) setElapsedMs(0);
        else await promptForSettings(t("media.microphoneDeniedMessage"));
      } catch {
        showToast(t("media.recordingFailed"));
      }
    },
    async stopRecording() {
      setElapsedMs(null);
      try {
        return { file: await recorder.stopRecording(), durationMs: elapsedMs ?? 0 };
      } catch {
        showToast(t("media.recordingFailed"));
        return null;
      }
    }
  };
}
