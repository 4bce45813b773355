import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackParams } from "./types";

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

/** Goes to the tabs when there is nothing to go back to. */
export function useGoBack(): () => void {
  const navigation = useStackNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Tabs"));
}
