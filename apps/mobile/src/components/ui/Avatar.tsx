import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, TONES, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon } from "./Icon";
import { RemoteImage } from "./RemoteImage";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  /** Defaults to a tone derived from the name. */
  tone?: Tone;
}

function getInitials(name: string): string {
  const words = name.split(/\s+/).filter(word => /^[\p{L}\p{N}]/u.test(word));
  return words
    .slice(0, 2)
    .map(word => [...word][0] ?? "")
    .join("")
    .toUpperCase();
}

function getNameTone(name: string): Tone {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[codeSum % TONES.length] ?? "green";
}

export function Avatar({
  name,
  url,
  size = 40,
  tone = getNameTone(name)
}: AvatarProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          variant="screenTitle"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account-outline" tone={tone} size={size / 2} />
      )}
      {url && <RemoteImage url={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden"
  }
});
