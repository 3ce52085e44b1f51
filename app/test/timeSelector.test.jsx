import { configureStore } from "@reduxjs/toolkit";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { useToday } from "../src/hooks/useNow";
import connection from "../src/store/connection";

const MINUTE_MS = 60_000;

const renderToday = () => {
  const store = configureStore({ reducer: { connection: connection.reducer } });
  const hook = jest.fn(useToday);
  const { result } = renderHook(() => hook("UTC"), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { hook, result };
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-06-10T23:50:00Z") }));
afterEach(() => jest.useRealTimers());

test("useToday does not re-render while the date stays the same", () => {
  const { hook } = renderToday();
  act(() => jest.advanceTimersByTime(9 * MINUTE_MS));
  expect(hook).toHaveBeenCalledTimes(1);
});

test("useToday advances at midnight", () => {
  const { result } = renderToday();
  act(() => jest.advanceTimersByTime(11 * MINUTE_MS));
  expect(result.current).toBe("2027-06-11");
});
