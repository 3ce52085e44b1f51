import { page } from "@citrine/core/schemas/fields";
import { REPORT_REASONS, REPORT_STATUSES } from "@citrine/core/schemas/reports";
import * as z from "zod";

import { transact } from "../../db/transact.js";
import { parseId, parseInput } from "../../http/problem.js";
import { SIZES } from "../../media/files.js";
import { getPage, postForm } from "../../web/page.js";
import { decideReport } from "./decideReport.js";
import { withModerator } from "./guards.js";
import { countQueues, listLogEntries, listReports, readReport, readReportPhoto } from "./readReports.js";
import { signInPages } from "./signInPages.js";

const reportStatus = z.enum(REPORT_STATUSES);
const logQuery = z.object(page);
const queueQuery = z.object({ status: reportStatus.default("open"), ...page });
const photoQuery = z.object({ size: z.enum(SIZES).default("full") });
const decisionForm = z.object({
  previousStatus: reportStatus,
  status: reportStatus,
  reason: z.enum(REPORT_REASONS).default("other"),
});

const showQueue = async (context, request) => {
  const query = parseInput(queueQuery, request.query);
  const [queuePage, queueCounts] = await Promise.all([listReports(context, query), countQueues(context)]);
  return { view: "admin/queue", activeTab: query.status, page: queuePage, queueCounts, now: context.now };
};

const showLog = async (context, request) => {
  const query = parseInput(logQuery, request.query);
  const [logPage, queueCounts] = await Promise.all([listLogEntries(context, query), countQueues(context)]);
  return { view: "admin/log", activeTab: "log", page: logPage, queueCounts };
};

const showReport = async (context, { params }) => {
  const [details, queueCounts] = await Promise.all([
    readReport(context, parseId(params.reportId)),
    countQueues(context),
  ]);
  return { view: "admin/report", ...details, queueCounts, reasons: REPORT_REASONS };
};

const sendPhoto = async (context, { params, query }, response) => {
  const ids = { reportId: parseId(params.reportId), mediaId: parseId(params.mediaId) };
  const bytes = await readReportPhoto(context, { ...ids, ...parseInput(photoQuery, query) });
  response.type("jpeg").send(bytes);
};

const submitDecision = async (context, { params, body }, response) => {
  const reportId = parseId(params.reportId);
  const decision = { ...parseInput(decisionForm, body), reportId, moderatorId: context.moderator.id };
  await transact(context, (transaction) => decideReport(transaction, decision));
  response.redirect(303, `/admin/reports/${reportId}`);
};

export const consolePages = [
  ...signInPages,
  getPage("/admin", withModerator(showQueue)),
  getPage("/admin/log", withModerator(showLog)),
  getPage("/admin/reports/:reportId", withModerator(showReport)),
  postForm("/admin/reports/:reportId", withModerator(submitDecision)),
  getPage("/admin/reports/:reportId/photos/:mediaId", withModerator(sendPhoto), { counted: false }),
];
