import type { TextStyle } from "react-native";

export const TONES = ["green", "blue", "amber", "red", "violet", "orange"] as const;
export type Tone = (typeof TONES)[number];

const lightColors = {
  background: "#FFFFFF",
  groupedBackground: "#F0F2F5",
  cardBackground: "#FFFFFF",
  inputBackground: "#F0F2F5",
  textPrimary: "#111B21",
  textSecondary: "#54656F",
  separator: "#E1E6EA",
  primary: "#007A64",
  onPrimary: "#FFFFFF",
  danger: "#B3261E",
  scrim: "rgba(0, 0, 0, 0.45)",
  conversationBackground: "#EFEAE2",
  sentMessageBackground: "#D9FDD3",
  sentMessageTime: "#54656F",
  endCall: "#D93025",
  mediaBackground: "#000000",
  onMedia: "#FFFFFF"
};

export type ColorRole = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  /** Text on a tint, for icon tiles, badges, avatars and banners. */
  tones: Record<Tone, { text: string; tint: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    green: { text: "#00604F", tint: "#DDF4EE" },
    blue: { text: "#1B5FC1", tint: "#E3EEFF" },
    amber: { text: "#8A5300", tint: "#FFF1D6" },
    red: { text: "#B3261E", tint: "#FDE7E7" },
    violet: { text: "#6B3FC4", tint: "#EFE8FD" },
    orange: { text: "#B5441A", tint: "#FFE9E0" }
  }
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: "#111B21",
    groupedBackground: "#111B21",
    cardBackground: "#1E2C33",
    inputBackground: "#2A3942",
    textPrimary: "#E9EDEF",
    textSecondary: "#A0AEB6",
    separator: "#2F3E47",
    primary: "#21C7A0",
    onPrimary: "#06231D",
    danger: "#FF8A80",
    scrim: "rgba(0, 0, 0, 0.6)",
    conversationBackground: "#0B141A",
    sentMessageBackground: "#005C4B",
    sentMessageTime: "#B5D3CC",
    endCall: "#D93025",
    mediaBackground: "#000000",
    onMedia: "#FFFFFF"
  },
  tones: {
    green: { text: "#6FE3C6", tint: "#12403A" },
    blue: { text: "#8DB9FF", tint: "#1C3354" },
    amber: { text: "#FFC96B", tint: "#43351A" },
    red: { text: "#FF8A80", tint: "#4A2326" },
    violet: { text: "#C5A9FF", tint: "#352A55" },
    orange: { text: "#FFAB8A", tint: "#4A2E22" }
  }
};

export const typography = {
  amount: { fontSize: 34, lineHeight: 40, fontWeight: "800", letterSpacing: -0.5 },
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -0.4 },
  screenTitle: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 20, fontWeight: "400" },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  tabLabel: { fontSize: 11, lineHeight: 16, fontWeight: "600" }
} satisfies Record<string, TextStyle>;

/** "fixed" is for text whose box cannot grow with it, such as a header or a cell of a grid. */
export const maxFontScale = { content: 2, fixed: 1.3 };
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { tile: 12, field: 16, card: 20, sheet: 24, full: 999 };
export const size = { touchTarget: 44, search: 46, button: 52, row: 58 };
export const opacity = { pressed: 0.7, disabled: 0.45 };
