import { Directory } from "expo-file-system";

import { temporaryFiles } from "../../src/gateways/temporaryFiles";

jest.mock("expo-file-system", () => ({ Directory: jest.fn(), Paths: { cache: "file:///cache" } }));

test("deletes the directories of exported and picked files, and skips those that do not exist", () => {
  const deletedNames = [];
  Directory.mockImplementation((_parent, name) => ({
    exists: name !== "ImagePicker",
    delete: () => deletedNames.push(name),
  }));

  temporaryFiles.clear();

  expect(deletedNames).toEqual(["Shared", "DocumentPicker", "ImageManipulator"]);
});
