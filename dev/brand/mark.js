// The mark is a step-cut citrine opened into a C, with a glint in its mouth. It is drawn around (0, 0), radius 100.

const CORNER_DEGREES = [-22.5, -67.5, -112.5, -157.5, 157.5, 112.5, 67.5, 22.5];
const MOUTH_OPENING = 0.36;

// One shade a facet, from the top tip round to the bottom one, lit from the upper left.
const OUTER_SHADES = ["#ffc93f", "#ffdc73", "#ffd255", "#ffc42e", "#ffb00f", "#f59c00", "#ea8b00"];
const INNER_SHADES = ["#f59c00", "#fba70a", "#ea8b00", "#f59c00", "#ffbc1b", "#ffd255", "#ffc42e"];

const between = ([x1, y1], [x2, y2], share) => [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];

const openOctagon = (radius) => {
  const corners = CORNER_DEGREES.map((degrees) => (degrees * Math.PI) / 180).map((angle) => [
    radius * Math.cos(angle),
    radius * Math.sin(angle),
  ]);
  return [
    between(corners[0], corners[1], MOUTH_OPENING),
    ...corners.slice(1, -1),
    between(corners.at(-1), corners.at(-2), MOUTH_OPENING),
  ];
};

const facetsBetween = (outside, inside, shades) =>
  shades.map((shade, i) => ({ shade, points: [outside[i], outside[i + 1], inside[i + 1], inside[i]].join(" ") }));

const [rim, ridge, hollow] = [108, 78, 52].map(openOctagon);
const FACETS = [...facetsBetween(rim, ridge, OUTER_SHADES), ...facetsBetween(ridge, hollow, INNER_SHADES)];
const OUTLINE = [...rim, ...hollow.toReversed()].join(" ");

const glint = (fill) =>
  `<path transform="translate(70)" fill="${fill}" d="M0-30Q5-5 30 0Q5 5 0 30Q-5 5-30 0Q-5-5 0-30Z"/>`;

export const colourMark = `
  <polygon points="${OUTLINE}" fill="#ffbc1b"/>
  ${FACETS.map(({ points, shade }) => `<polygon points="${points}" fill="${shade}"/>`).join("")}
  ${glint("#ffbc1b")}`;

// Android tints this one and reads only its alpha, so gaps stand in for the shades.
export const whiteMark = `
  <mask id="cuts">
    <polygon points="${OUTLINE}" fill="#fff"/>
    ${rim
      .slice(1, -1)
      .map((corner) => `<path d="M0 0L${corner}" stroke="#000" stroke-width="6"/>`)
      .join("")}
  </mask>
  <polygon points="${OUTLINE}" fill="#fff" mask="url(#cuts)"/>
  ${glint("#fff")}`;
