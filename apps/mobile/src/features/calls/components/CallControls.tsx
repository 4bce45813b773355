import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button, Column, Row, Text, useFeedback } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { joinSession, leaveCall } from "../callActions";
import { updateSession, type CallSession } from "../callStore";
import { setCameraOn, setMuted, switchCamera } from "../localMedia";
import { CallButton } from "./CallButton";

interface ControlsProps {
  session: CallSession;
}

function IncomingControls({ session }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const hasVideo = session.target.type === "video";
  return (
    <Row align="flex-start">
      <CallButton
        icon="phone-hangup"
        variant="end"
        label={t("calls.decline")}
        onPress={() => leaveCall(account)}
      />
      {hasVideo && (
        <CallButton
          icon="video-off"
          label={t("calls.voiceOnly")}
          onPress={() => joinSession(account, false)}
        />
      )}
      <CallButton
        icon={hasVideo ? "video" : "phone"}
        variant="accept"
        label={t("calls.accept")}
        onPress={() => joinSession(account, hasVideo)}
      />
    </Row>
  );
}

function DeniedControls({ session: { deniedDevice, target } }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isCameraDenied = deniedDevice === "camera";
  return (
    <Column gap="sm">
      <Text variant="screenTitle" role="alert">
        {t(isCameraDenied ? "calls.denied.cameraTitle" : "calls.denied.microphoneTitle")}
      </Text>
      <Text color="textSecondary">
        {t(isCameraDenied ? "calls.denied.cameraMessage" : "calls.denied.microphoneMessage")}
      </Text>
      {isCameraDenied && (
        <Button
          label={t("calls.denied.continueWithVoice")}
          onPress={() => joinSession(account, false)}
        />
      )}
      <Button
        label={t("common.openSettings")}
        variant={isCameraDenied ? "tonal" : "primary"}
        onPress={() => Linking.openSettings()}
      />
      <Row>
        <Button
          isFlexible
          label={t("common.cancel")}
          variant="plain"
          onPress={() => leaveCall(account)}
        />
        <Button
          isFlexible
          label={t("common.retry")}
          variant="plain"
          onPress={() => joinSession(account, target.type === "video")}
        />
      </Row>
    </Column>
  );
}

function InCallControls({ session }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast } = useFeedback();
  const { isMuted, isCameraOn, isSpeakerOn, localStream } = session;
  return (
    <Row align="flex-start">
      {localStream && (
        <CallButton
          icon={isMuted ? "microphone-off" : "microphone"}
          variant={isMuted ? "active" : "plain"}
          label={t(isMuted ? "calls.unmute" : "calls.mute")}
          onPress={() => setMuted(account, !isMuted)}
        />
      )}
      {localStream?.getVideoTracks()[0] && (
        <CallButton
          icon={isCameraOn ? "video" : "video-off"}
          variant={isCameraOn ? "plain" : "active"}
          label={t(isCameraOn ? "calls.stopVideo" : "calls.startVideo")}
          onPress={() => setCameraOn(account, !isCameraOn)}
        />
      )}
      {isCameraOn && (
        <CallButton
          icon="camera-flip-outline"
          label={t("calls.switchCamera")}
          onPress={() => switchCamera(account).catch(() => showToast(t("media.unavailable")))}
        />
      )}
      <CallButton
        icon={isSpeakerOn ? "volume-high" : "volume-low"}
        variant={isSpeakerOn ? "active" : "plain"}
        label={t("calls.speaker")}
        isChecked={isSpeakerOn}
        onPress={() => updateSession(account, { isSpeakerOn: !isSpeakerOn })}
      />
      <CallButton
        icon="phone-hangup"
        variant="end"
        label={t("calls.hangUp")}
        onPress={() => leaveCall(account)}
      />
    </Row>
  );
}

export function CallControls({ session }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  switch (session.phase) {
    case "incoming":
      return <IncomingControls session={session} />;
    case "denied":
      return <DeniedControls session={session} />;
    case "finished":
      return (
        <Button label={t("common.close")} variant="tonal" onPress={() => leaveCall(account)} />
      );
    default:
      return <InCallControls session={session} />;
  }
}
