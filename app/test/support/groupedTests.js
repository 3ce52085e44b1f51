const path = require("node:path");

// Its cleanup hooks attach to the scope that first loads it, which must enclose every file.
require("@testing-library/react-native");

const { groupedFiles } = require("./testFiles");

for (const file of groupedFiles) {
  describe(path.basename(file), () => {
    afterAll(() => {
      jest.useRealTimers();
    });
    require(file);
  });
}
