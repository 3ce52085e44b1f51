import axios from "axios";

/**
 * Answers the app's requests from `{"GET /me": body}`, and leaves any other request loading.
 * Call it before rendering. It returns a mock that holds each request.
 */
export const fakeServer = (answers) => {
  axios.defaults.adapter = jest.fn(async ({ method, url }) => {
    const data = answers[`${method.toUpperCase()} ${url}`];
    return data === undefined ? new Promise(() => {}) : { status: 200, headers: {}, data };
  });
  return axios.defaults.adapter;
};
