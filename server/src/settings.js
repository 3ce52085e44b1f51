import { resolve } from "node:path";

import { commaList } from "@citrine/core/schemas/fields";
import express from "express";
import * as z from "zod";

import { DEFAULT_TIMEOUT_MS } from "./db/pool.js";

const wholeNumber = z.coerce.number().int().min(0);
const webAddress = z.url({ protocol: /^https?$/ });
const sha256Fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/);

const isProxyList = (list) => {
  try {
    express().set("trust proxy", list);
    return true;
  } catch {
    return false;
  }
};

const SETTINGS = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("PostgreSQL's address, such as postgres://user:password@host/citrine"),
  PORT: wholeNumber.max(65_535).describe("the port to listen on"),
  PUBLIC_URL: webAddress
    .overwrite((url) => url.replace(/\/+$/, ""))
    .describe("the address at which phones reach this server, such as https://api.example.com"),
  APP_SECRET: z.string().min(16).describe("a random text of at least 16 characters"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe("the mail server, such as smtps://user:password@host"),
  MAIL_FROM: z.string().includes("@").describe("the sender of mail, such as Citrine <hello@example.com>"),
  MEDIA_DIR: z
    .string()
    .overwrite((folder) => resolve(folder))
    .describe("the folder for uploaded pictures"),
  HOST: z.string().default("127.0.0.1").describe("the address to listen on"),
  DATABASE_TIMEOUT_MS: wholeNumber
    .min(1000)
    .max(600_000)
    .default(DEFAULT_TIMEOUT_MS)
    .describe("how many milliseconds to wait for an unreachable database, from 1000 to 600000"),
  SMS_URL: webAddress.optional().describe("the address of the SMS gateway"),
  SMS_DAILY_CAP: wholeNumber.default(1000).describe("the most text messages to send in a day"),
  TRUST_PROXY: z
    .union([wholeNumber, z.string().refine(isProxyList)])
    .default("loopback")
    .describe("the proxies' addresses, or how many stand in front"),
  RATE_LIMIT_PER_MINUTE: wholeNumber.min(1).default(600).describe("how many requests a user may make in a minute"),
  OPERATOR_NAME: z.string().optional().describe("the legal name of whoever runs this server"),
  OPERATOR_ADDRESS: z.string().optional().describe("the operator's postal address"),
  OPERATOR_EMAIL: z.email().optional().describe("the e-mail address at which users reach the operator"),
  APP_STORE_URL: webAddress.optional().describe("the URL of the app in the App Store"),
  PLAY_STORE_URL: webAddress.optional().describe("the URL of the app in Google Play"),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/)
    .optional()
    .describe("the Apple team ID and bundle identifier, such as ABCDE12345.com.example.citrine"),
  ANDROID_PACKAGE: z.string().optional().describe("the Android package name, such as com.example.citrine"),
  ANDROID_CERT_SHA256: commaList(z.array(sha256Fingerprint))
    .optional()
    .describe("the signing certificates' SHA-256 fingerprints (AB:CD:…), separated by commas"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info")
    .describe("debug, info, warn, error or silent"),
});

export class SettingsError extends Error {}

/** The checked settings from an environment. An empty variable counts as unset. */
export const readSettings = (environment) => {
  const given = Object.fromEntries(Object.keys(SETTINGS.shape).map((name) => [name, environment[name] || undefined]));
  const { data, error } = SETTINGS.safeParse(given);
  if (data) return data;

  const faulty = [...new Set(error.issues.map(({ path }) => path[0]))];
  const explain = (name) =>
    `${name} is ${given[name] ? "not valid" : "missing"}: set it to ${SETTINGS.shape[name].description}.`;
  throw new SettingsError(faulty.map(explain).join("\n"));
};
