export const colors = {
  title: "#384684",
  body: "#272727",
  muted: "#535353",
  placeholder: "#6b6b6b",
  money: "#0b5cdd",
  primary: "#455cb0",
  accent: "#ffbc1b",
  star: "#e27100",
  danger: "#d70000",
  success: "#177e23",
  inverse: "#ffffff",

  page: "#f2f5fc",
  card: "#ffffff",
  rule: "#e6e6e6",
  fieldBorder: "#d3d3d3",
  outline: "#aac3e6",
  tint: "#e2eaf7",
  night: "#242a47",
  glass: "rgba(255, 255, 255, 0.12)",
  frost: "rgba(255, 255, 255, 0.3)",
  inset: "rgba(0, 0, 0, 0.2)",
  shade: "rgba(0, 0, 0, 0.55)",
};

/** Ink and ground for pills, banners and agenda blocks. */
export const tones = {
  success: { ink: "#176420", ground: "#ddfbdf" },
  info: { ink: "#384684", ground: "#e2eaf7" },
  warning: { ink: "#983a08", ground: "#fff2c5" },
  danger: { ink: "#b10303", ground: "#ffdddd" },
};

export const gradients = {
  brand: ["#455cb0", "#0f6c95"],
  // Too light to carry white text.
  edge: ["#7284fd", "#93d9f4"],
  success: ["#15521e", "#177e23"],
  danger: ["#b10303", "#d70000"],
  unseenStory: ["#ffbc1b", "#7284fd"],
  seenStory: ["#d3d3d3", "#d3d3d3"],
};

export const fontSizes = { small: 12, body: 14, heading: 16, title: 20, display: 32 };

/** How far text follows the system's font scale. `compact` is for text in a fixed bar or a shared row. */
export const maxFontScales = { body: 2, compact: 1.4 };

export const space = { hair: 2, tight: 6, gap: 10, card: 14, wide: 20, section: 28 };

export const radii = { tile: 10, button: 12, card: 14, dialog: 18, chip: 20 };

export const sizes = { touch: 44, control: 48, tabletFrom: 600, content: 960, form: 560, dialog: 400 };

export const shadows = {
  card: { boxShadow: "0 2px 6px rgba(36, 42, 71, 0.08)" },
  raised: { boxShadow: "0 4px 14px rgba(0, 0, 0, 0.22)" },
};

/** Centres a block and stops it growing on a tablet. */
export const centred = (maxWidth = sizes.content) => ({ width: "100%", maxWidth, alignSelf: "center" });
