import { isIPv6 } from "node:net";

/** What a limit counts an address under: itself, or for IPv6 its /64, within which a device can take any address. */
export const networkOf = (ip = "") => {
  const address = ip.replace(/^::ffff:(?=\d+\.)/i, "");
  if (!isIPv6(address)) return address;

  const [head, tail = []] = address.split("::").map((half) => half.split(":").filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill("0"), ...tail];
  return groups.slice(0, 4).join(":");
};
