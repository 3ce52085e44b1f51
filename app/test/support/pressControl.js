import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the control with the accessible `name`, presses it, and awaits its handler. */
export const pressControl = async (name, role = "button") =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
