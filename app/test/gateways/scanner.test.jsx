import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";

import { scanner } from "../../src/gateways/scanner";

jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: "CameraView" }));

test.each([true, false])("says whether the camera is allowed: %s", async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await scanner.askForCamera()).toBe(granted);
});

test("looks for QR codes with the back camera, and passes on their text", async () => {
  const onScan = jest.fn();
  await renderAsync(<scanner.View onScan={onScan} />);
  expect(screen.root.props).toMatchObject({ facing: "back", barcodeScannerSettings: { barcodeTypes: ["qr"] } });

  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "citrine://join?code=7KQMX4TB" });
  expect(onScan).toHaveBeenCalledWith("citrine://join?code=7KQMX4TB");
});

test("reports a camera that fails to start", async () => {
  const onError = jest.fn();
  await renderAsync(<scanner.View onError={onError} />);
  fireEvent(screen.root, "mountError", { message: "Camera in use" });
  expect(onError).toHaveBeenCalledTimes(1);
});
