import { createContext, useContext } from "react";

export const GatewaysContext = createContext(null);

/** The device's services, as the entry point handed them to `<App>`. */
export const useGateways = () => useContext(GatewaysContext);
