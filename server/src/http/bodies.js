import { promisify } from "node:util";

import { LIMITS } from "@citrine/core/limits";
import express from "express";
import multer from "multer";

import { invalid, Problem } from "./problem.js";

const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes }));
const parseForm = promisify(express.urlencoded({ limit: LIMITS.jsonBytes }));

const refuseOtherTypes = (request, type) => {
  if (request.is(type) === false && request.headers["content-length"] !== "0") {
    throw new Problem("wrong_type", { message: `Send the body as ${type}.` });
  }
};

export const readJson = async (request, response) => {
  await parseJson(request, response).catch(({ status }) => {
    if (status === 413)
      throw new Problem("too_large", { message: `JSON is limited to ${LIMITS.jsonBytes / 1024} KB.` });
    if (status === 415) throw new Problem("wrong_type", { message: "Send JSON in UTF-8." });
    throw new Problem("unreadable_request", { message: "The body is not valid JSON." });
  });
  if (request.body === undefined) refuseOtherTypes(request, "application/json");
};

export const readForm = (request, response) =>
  parseForm(request, response).catch(({ status }) => {
    throw new Problem(status === 413 ? "too_large" : "unreadable_request");
  });

export const uploadReader = (fileSize) => {
  const limits = { fileSize, files: 1, fields: 10, fieldSize: LIMITS.jsonBytes };
  const parseUpload = promisify(multer({ limits }).single("file"));

  return async (request, response) => {
    refuseOtherTypes(request, "multipart/form-data");
    await parseUpload(request, response).catch(({ code }) => {
      if (code !== "LIMIT_FILE_SIZE") throw invalid({ file: "invalid" });
      throw new Problem("too_large", { message: `A file is limited to ${fileSize / 1024 / 1024} MB.` });
    });
    if (!request.file) throw invalid({ file: "required" });
  };
};
