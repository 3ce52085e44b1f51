import { fileForm } from "@citrine/dev/kit/caller.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

/** A salon, with short ways to work on its client list. */
export const openSalonWithList = async (server, options) => {
  const salon = await openSalon(server, options);
  const { owner, path } = salon;
  const list = async (q = "") => (await owner.get(`${path}/clients?${new URLSearchParams({ q, limit: 100 })}`)).items;
  return {
    ...salon,
    list,
    names: async (q) => (await list(q)).map(({ name }) => name),
    details: async () => (await list()).map(({ name, phone, email, notes }) => [name, phone, email, notes]),
    upload: (file, fields) => owner.attempt.post(`${path}/clients/import`, fileForm(file, "clients", fields)),
    add: (name, details) => owner.post(`${path}/clients`, { name, ...details }),
    setStatus: ({ id }, status) => owner.post(`/appointments/${id}/status`, { status }),
  };
};
