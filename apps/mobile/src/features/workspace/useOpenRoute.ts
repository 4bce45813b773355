import { CommonActions, useNavigation } from "@react-navigation/native";
import type { PlainRouteName } from "../../navigation/types";

/** The typed `navigate` does not accept a union of more than 25 route names. */
export function useOpenRoute(): (route: PlainRouteName) => void {
  const navigation = useNavigation();
  return route => navigation.dispatch(CommonActions.navigate(route));
}
