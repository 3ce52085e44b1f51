import { nanoid } from "@reduxjs/toolkit";
import { useRef } from "react";

/**
 * From a create's `[trigger]`, a function that resolves to the new record or throws. It sends one idempotency key until
 * something is saved, so retrying after a lost reply never saves twice.
 */
export const useCreate = ([trigger]) => {
  const key = useRef(null);

  return async (request) => {
    key.current ??= nanoid();
    const { data, error } = await trigger({ ...request, idempotencyKey: key.current });
    if (!error || error.code === "key_reused") key.current = null;
    if (error) throw error;
    return data;
  };
};
