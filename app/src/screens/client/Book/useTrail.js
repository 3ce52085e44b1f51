import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

const GOING_BACK = ["GO_BACK", "POP"];

/** The steps taken within one screen. Every way of going back retraces them before it leaves the screen. */
export const useTrail = (firstStep) => {
  const navigation = useNavigation();
  const [trail, setTrail] = useState([firstStep]);
  const back = () => setTrail((steps) => (steps.length > 1 ? steps.slice(0, -1) : steps));

  usePreventRemove(trail.length > 1, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? back() : navigation.dispatch(action),
  );

  return {
    step: trail.at(-1),
    isFirst: trail.length === 1,
    go: (step) => setTrail([...trail, step]),
    back,
    restart: (step) => setTrail([step]),
  };
};
