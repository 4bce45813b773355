import { useEffect } from "react";
import { useAccount } from "../../services/account";
import { getProblem } from "../../services/api/requestError";
import { useIsOnline } from "../../services/appRuntime";

/** Sends the device's push token at start and after each reconnection, if there is a PushService. */
export function usePushRegistration(): void {
  const { api, runtime } = useAccount();
  const { pushService, crashReporter } = runtime.services;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!pushService || !isOnline) return;
    pushService
      .register()
      .then(pushToken => api.put("/me/push-token", { body: { pushToken } }))
      .catch(error => {
        if (!getProblem(error)) crashReporter.reportError(error);
      });
  }, [api, pushService, crashReporter, isOnline]);
}
