import { toIso } from "@citrine/core/time";

export const presentEntry = ({ createdAt, voidedAt, ...entry }) => ({
  ...entry,
  createdAt: toIso(createdAt),
  voidedAt: voidedAt && toIso(voidedAt),
});
