import { paths } from "@citrine/core/paths";
import QRCode from "qrcode";

// About 1,200 pixels in all: 10 cm wide at 300 dpi.
const PIXELS_PER_MODULE = 26;

export const getBusinessUrl = ({ settings }, businessId) => `${settings.PUBLIC_URL}${paths.business(businessId)}`;

/** Returns a PNG of the QR code for the business's link. */
export const renderQrCode = (context, businessId) =>
  QRCode.toBuffer(getBusinessUrl(context, businessId), { scale: PIXELS_PER_MODULE });

/** Returns the same QR code as an SVG data URL, which prints sharply at any size. */
export const renderQrCodeDataUrl = async (context, businessId) => {
  const svg = await QRCode.toString(getBusinessUrl(context, businessId), { type: "svg" });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};
