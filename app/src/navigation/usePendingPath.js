import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { pathOpened, selectPendingPath } from "../store/session";
import { routeOfPath } from "./links";

/** Opens the path of a link or notice over the tabs. It waits in the store until there are tabs. */
export const usePendingPath = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const path = useSelector(selectPendingPath);

  useEffect(() => {
    if (!path) return undefined;
    // On a cold start, the navigator above finishes mounting after this effect.
    const timer = setTimeout(() => {
      dispatch(pathOpened());
      const route = routeOfPath(path);
      if (route) navigation.push(route.name, route.params);
    });
    return () => clearTimeout(timer);
  }, [dispatch, navigation, path]);
};
