import "../src/api/downloads";

import axios, { AxiosError } from "axios";

import { api } from "../src/api/api";
import { createStore } from "../src/store/createStore";
import { fakeGateways } from "./support/fakeGateways";

const download = async (status, contentType, body) => {
  jest.useFakeTimers();
  axios.defaults.adapter = async (config) => {
    const response = {
      status,
      headers: { "content-type": contentType },
      data: Uint8Array.from(Buffer.from(body)).buffer,
    };
    if (status >= 400) throw new AxiosError("Refused", undefined, config, null, response);
    return response;
  };
  const gateways = fakeGateways();
  const request = api.endpoints.shareDownload.initiate({ path: "/clients.csv", name: "clients.csv" });
  const { error } = await createStore(gateways).store.dispatch(request);
  return { error, shared: gateways.sharing.shareFile.mock.lastCall?.[0] };
};

test("a download is shared byte for byte, with its byte-order mark", async () => {
  const { shared } = await download(200, "text/csv; charset=utf-8", "\ufeffñ");
  expect(shared).toEqual({
    name: "clients.csv",
    mimeType: "text/csv",
    bytes: Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xb1),
  });
});

test.each([
  ["a refusal", 403, "application/json; charset=utf-8", '{"error": {"code": "forbidden"}}', "forbidden"],
  ["a proxy's error page", 502, "text/html", "<h1>Bad gateway</h1>", "unreachable"],
])("%s gives its error, and nothing is shared", async (_what, status, contentType, body, code) => {
  expect(await download(status, contentType, body)).toEqual({ error: { code, status } });
});
