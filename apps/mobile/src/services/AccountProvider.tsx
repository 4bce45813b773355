import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccountContext, createAccount, deleteAccountCache, isSignedIn } from "./account";
import { useAppRuntime } from "./appRuntime";
import { createPersistOptions } from "./queryCache";
import type { Session } from "./sessionManager";

/** Give it `key={session.userId}`, so that nothing carries over from one user to the next. */
export function AccountProvider({
  session,
  children
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  const runtime = useAppRuntime();
  const [account] = useState(() => createAccount(runtime, session));
  const [persistOptions] = useState(() =>
    createPersistOptions(account.storage.queries, () => isSignedIn(account))
  );

  useEffect(
    () => () => {
      if (!isSignedIn(account)) deleteAccountCache(account);
    },
    [account]
  );

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={account.queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
