import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  ScreenFooter,
  ScrollContent,
  TextField
} from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";

interface TypedConfirmationProps {
  expectedText: string;
  confirmLabel: string;
  onConfirm(): Promise<void>;
  children: ReactNode;
}

/** A screen's body and footer for an irreversible step, enabled once `expectedText` is typed. */
export function TypedConfirmation({
  expectedText,
  confirmLabel,
  onConfirm,
  children
}: TypedConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm });
  return (
    <>
      <ScrollContent>
        {children}
        <Card>
          <TextField
            label={t("settings.typeToConfirm", { text: expectedText })}
            value={text}
            onChangeText={setText}
            autoCorrect={false}
            spellCheck={false}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {error && <Banner message={describeError(error)} />}
        <Button
          label={confirmLabel}
          variant="danger"
          isDisabled={text.trim() !== expectedText}
          isLoading={isPending}
          requiresConnection
          onPress={() => mutate()}
        />
      </ScreenFooter>
    </>
  );
}
