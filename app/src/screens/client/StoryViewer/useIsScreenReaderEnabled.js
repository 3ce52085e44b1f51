import { useEffect, useState } from "react";

import { useGateways } from "../../../hooks";

export const useIsScreenReaderEnabled = () => {
  const { screenReader } = useGateways();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled);
    return screenReader.onChange(setIsEnabled);
  }, [screenReader]);
  return isEnabled;
};
