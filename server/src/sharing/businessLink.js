import { paths } from "@citrine/core/paths";
import QRCode from "qrcode";
import sharp from "sharp";

// About 1,200 pixels in all: 10 cm wide at 300 dpi.
const PIXELS_PER_MODULE = 26;

export const getBusinessUrl = ({ settings }, businessId) => `${settings.PUBLIC_URL}${paths.business(businessId)}`;

/** Returns a PNG of the QR code for the business's link. */
export const renderQrCode = async (context, businessId) => {
  // sharp enlarges it off the main thread. qrcode's own scaling would block other requests.
  const image = sharp(await QRCode.toBuffer(getBusinessUrl(context, businessId), { scale: 1 }));
  const { width } = await image.metadata();
  return image
    .resize({ width: width * PIXELS_PER_MODULE, kernel: "nearest" })
    .png()
    .toBuffer();
};

/** Returns the same QR code as an SVG data URL, which prints sharply at any size. */
export const renderQrCodeDataUrl = async (context, businessId) => {
  const svg = await QRCode.toString(getBusinessUrl(context, businessId), { type: "svg" });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};
