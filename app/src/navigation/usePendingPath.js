import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useOverlays } from "../hooks";
import { pathOpened, selectPendingPath } from "../store/session";
import { routeOfPath } from "./links";

/** Opens the path of a link or notice over the tabs. It waits in the store until there are tabs. */
export const usePendingPath = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { dismissAll } = useOverlays();
  const path = useSelector(selectPendingPath);

  useEffect(() => {
    if (!path) return undefined;
    // On a cold start, the navigator above finishes mounting after this effect.
    const timer = setTimeout(() => {
      dispatch(pathOpened());
      const route = routeOfPath(path);
      if (!route) return;
      // Overlays are drawn above the navigator, so the previous screen's dialog would stay over the new screen.
      dismissAll();
      Keyboard.dismiss();
      navigation.push(route.name, route.params);
    });
    return () => clearTimeout(timer);
  }, [dismissAll, dispatch, navigation, path]);
};
