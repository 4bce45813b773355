import { useEffect, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { DarkTheme } from "../../../styles/ThemeProvider";
import { useCallSession, type CallSession } from "../callStore";
import { useCallEvents } from "../useCallEvents";
import { useSessionAudio, useSessionTimeouts } from "../useSessionEffects";
import { CallView } from "./CallView";
import { ReturnToCallButton } from "./ReturnToCallButton";

function SessionLayer({ session }: { session: CallSession }): ReactElement {
  useSessionAudio(session);
  useSessionTimeouts(session);
  useEffect(() => Keyboard.dismiss(), [session.isMinimized]);
  if (session.isMinimized) return <ReturnToCallButton session={session} />;
  return (
    <DarkTheme>
      <CallView session={session} />
    </DarkTheme>
  );
}

/** Covers whichever screen is open, so a call neither interrupts a sale nor loses a form. */
export function CallLayer(): ReactElement | null {
  useCallEvents();
  const session = useCallSession();
  return session && <SessionLayer session={session} />;
}
