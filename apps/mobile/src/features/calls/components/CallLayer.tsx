import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../../../components/ui";
import { DarkTheme } from "../../../styles/ThemeProvider";
import { useCallSession, type CallSession } from "../callStore";
import { useCallEvents } from "../useCallEvents";
import { useSessionAudio, useSessionTimeouts } from "../useSessionEffects";
import { CallView } from "./CallView";
import { ReturnToCallBar } from "./ReturnToCallBar";

function SessionLayer({ session }: { session: CallSession }): ReactElement | null {
  useSessionAudio(session);
  useSessionTimeouts(session);
  useEffect(() => Keyboard.dismiss(), [session.isMinimized]);
  if (session.isMinimized) return null;
  return (
    <DarkTheme>
      <CallView session={session} />
    </DarkTheme>
  );
}

/** A call covers `children` without unmounting them, so it neither interrupts a sale nor loses a form. */
export function CallLayer({ children }: { children: ReactNode }): ReactElement {
  useCallEvents();
  const session = useCallSession();
  const insets = useSafeAreaInsets();
  const isMinimized = session?.isMinimized;
  return (
    <Column isFlexible>
      {isMinimized && <ReturnToCallBar session={session} />}
      <Column isFlexible aria-hidden={session !== null && !isMinimized}>
        <SafeAreaInsetsContext value={isMinimized ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </Column>
      {session && <SessionLayer session={session} />}
    </Column>
  );
}
