import { get } from "../http/route.js";
import { renderQrCode } from "./businessLink.js";

export const sharingRoutes = [
  get("/businesses/:businessId/qr.png", { access: "team" }, async (context, { params }) => {
    const bytes = await renderQrCode(context, params.businessId);
    return (response) => response.type("png").send(bytes);
  }),
];
