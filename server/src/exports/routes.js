import { get } from "../http/route.js";
import { exportClients } from "./exportClients.js";

export const exportRoutes = [
  get("/businesses/:businessId/clients.csv", { access: "owner" }, (context, { params }) =>
    exportClients(context, params.businessId),
  ),
];
