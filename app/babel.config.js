// Metro would use this preset anyway, but jest-expo's per-platform presets need it named.
module.exports = { presets: ["babel-preset-expo"] };
