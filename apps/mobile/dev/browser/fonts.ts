import regular from "@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf";
import semiBold from "@expo-google-fonts/roboto/600SemiBold/Roboto_600SemiBold.ttf";
import bold from "@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf";
import extraBold from "@expo-google-fonts/roboto/800ExtraBold/Roboto_800ExtraBold.ttf";

/** Roboto is in react-native-web's default font stack, and makes the preview look like a phone. */
export function loadPreviewFonts(): void {
  for (const [weight, url] of Object.entries({
    400: regular,
    600: semiBold,
    700: bold,
    800: extraBold
  })) {
    document.fonts.add(new FontFace("Roboto", `url(${url})`, { weight }));
  }
}
