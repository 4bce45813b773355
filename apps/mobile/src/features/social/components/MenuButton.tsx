import { useState, type ReactElement } from "react";
import { ActionSheet, IconButton, type SheetAction } from "../../../components/ui";

interface MenuButtonProps {
  label: string;
  title: string;
  actions: (SheetAction | false)[];
  onOpen?(): void;
}

export function MenuButton({ label, onOpen, ...sheetProps }: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        onPress={() => {
          setIsOpen(true);
          onOpen?.();
        }}
      />
      {isOpen && <ActionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
