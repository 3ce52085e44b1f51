import { del, get } from "../http/route.js";
import { deleteAccount } from "./deleteAccount.js";
import { previewDeletion } from "./previewDeletion.js";

export const deletionRoutes = [
  get("/me/deletion-preview", {}, previewDeletion),
  del("/me", { transaction: false }, (context) => deleteAccount(context, { userId: context.user.id })),
];
