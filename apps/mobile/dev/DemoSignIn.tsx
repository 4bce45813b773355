import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Button,
  Gutter,
  ListRow,
  Row,
  Section,
  Sheet,
  Text,
  useFeedback
} from "../src/components/ui";
import { useAppRuntime, useIsOnline } from "../src/services/appRuntime";
import {
  fetchDemoLogins,
  fetchMail,
  receiveSignInCode,
  type DemoLogin,
  type Mail
} from "./devServer";

/** Signs in to a demo account through the real code flow, and shows the dev server's mailbox. */
export function DemoSignIn(): ReactElement | null {
  const {
    services: { apiUrl },
    publicApi,
    sessions
  } = useAppRuntime();
  const { showErrorToast } = useFeedback();
  const isOnline = useIsOnline();
  const [logins, setLogins] = useState<DemoLogin[]>([]);
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const [mails, setMails] = useState<Mail[] | null>(null);

  useEffect(() => {
    if (isOnline) fetchDemoLogins(apiUrl).then(setLogins, () => setLogins([]));
  }, [apiUrl, isOnline]);

  async function signInAs(email: string): Promise<void> {
    setPendingEmail(email);
    try {
      const code = await receiveSignInCode(apiUrl, email, () =>
        publicApi.post("/auth/codes", { body: { email } })
      );
      await sessions.signIn(email, code);
    } catch (error) {
      showErrorToast(error);
    }
    setPendingEmail(null);
  }

  if (logins.length === 0) return null;
  return (
    <Section title="Demo accounts">
      <Row gap="sm" style={styles.logins}>
        {logins.map(({ label, email }) => (
          <Button
            key={email}
            label={label}
            variant="tonal"
            isLoading={email === pendingEmail}
            style={styles.login}
            onPress={() => signInAs(email)}
          />
        ))}
      </Row>
      <Button
        label="Open the mailbox"
        icon="email-outline"
        variant="plain"
        onPress={() => fetchMail(apiUrl).then(setMails, showErrorToast)}
      />
      {mails && (
        <Sheet title="Mailbox" onClose={() => setMails(null)}>
          {mails.slice(0, 20).map((mail, index) => (
            <ListRow key={index} title={mail.subject} subtitle={mail.to} />
          ))}
          {mails.length === 0 && (
            <Gutter>
              <Text color="textSecondary">No mail has been sent yet.</Text>
            </Gutter>
          )}
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ logins: { flexWrap: "wrap" }, login: { flexGrow: 1 } });
