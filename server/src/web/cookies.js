import { parse } from "cookie";

export const readCookie = (request, name) => parse(request.headers.cookie ?? "")[name];

export const getCookieOptions = ({ PUBLIC_URL }) => ({
  httpOnly: true,
  sameSite: "lax",
  secure: PUBLIC_URL.startsWith("https:"),
});
