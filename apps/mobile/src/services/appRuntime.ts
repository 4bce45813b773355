import { focusManager, onlineManager } from "@tanstack/react-query";
import { createContext, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { StoreApi } from "zustand";
import { applyLocale, resolveLocale, type LanguagePreference } from "../i18n/locale";
import type { PlatformServices } from "../platform/services";
import { createApiClient, createTransport, type SendRequest } from "./api/transport";
import type { ApiClient } from "./api/types";
import { useRequiredContext } from "./requiredContext";
import { createServerClock, type ServerClock } from "./serverClock";
import { createSessionManager, type SessionManager } from "./sessionManager";
import { createPersistedStore } from "./storedState";

export interface DevicePreferences {
  appearance: "system" | "light" | "dark";
  language: LanguagePreference;
}

/** What exists for as long as the app runs, whoever is signed in. */
export interface AppRuntime {
  services: PlatformServices;
  clock: ServerClock;
  sendRequest: SendRequest;
  /** Sends no access token. */
  publicApi: ApiClient;
  sessions: SessionManager;
  preferences: StoreApi<DevicePreferences>;
  /** Restores the session and follows connectivity. Returns a function that stops following. */
  start(): () => void;
}

export function createAppRuntime(services: PlatformServices): AppRuntime {
  const deviceStorage = services.openStorage("device", "durable");
  const clock = createServerClock(deviceStorage);
  const sendRequest = createTransport(services.apiUrl, services.connectivity, clock);
  const publicApi = createApiClient(sendRequest);
  const sessions = createSessionManager(services, publicApi, deviceStorage);
  const preferences = createPersistedStore<DevicePreferences>(deviceStorage, "preferences", {
    appearance: "system",
    language: "system"
  });

  function applyLanguage({ language }: DevicePreferences): void {
    applyLocale(resolveLocale(language, services.device.locale));
  }
  applyLanguage(preferences.getState());
  preferences.subscribe(applyLanguage);

  return {
    services,
    clock,
    sendRequest,
    publicApi,
    sessions,
    preferences,
    start() {
      sessions.restoreSession().catch(error => {
        services.crashReporter.reportError(error);
        sessions.store.setState({ isRestored: true });
      });
      onlineManager.setEventListener(setOnline => services.connectivity.subscribe(setOnline));
      const subscription = AppState.addEventListener("change", state => {
        focusManager.setFocused(state === "active");
        if (state === "active") services.connectivity.checkNow();
      });
      return () => subscription.remove();
    }
  };
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, "AppRuntimeContext");
}

export function useServices(): PlatformServices {
  return useAppRuntime().services;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Returns one id for the life of the component, so that submitting again cannot duplicate. */
export function useGeneratedId(): string {
  const { device } = useServices();
  const [id] = useState(() => device.generateId());
  return id;
}
