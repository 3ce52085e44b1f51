// Rules for the code that runs on a phone. Each rejects something that works in Chromium and in Jest.

const BROWSER_GLOBALS = ["crypto", "document", "localStorage", "location", "navigator", "sessionStorage", "window"];

const RECENT_METHODS = ["toSorted", "groupBy", "fromAsync", "withResolvers"];

// In an element other than these, or in a fragment, text needs its own <Text>.
const TEXT_ELEMENTS = ["Text", "NativeText", "BlockLine", "Fact"];
const NON_TEXT_PARENT = `:matches(JSXFragment, JSXElement[openingElement.name.name!=/^(${TEXT_ELEMENTS.join("|")})$/])`;
const STRING_EXPRESSION = ":matches(Literal[value=/./], TemplateLiteral, CallExpression[callee.name='t'])";

const RESTRICTED_SYNTAX = [
  {
    selector: [
      `${NON_TEXT_PARENT} > JSXText[value=/\\S/]`,
      `${NON_TEXT_PARENT} > JSXExpressionContainer > ${STRING_EXPRESSION}`,
    ].join(", "),
    message: "React Native renders strings only inside <Text>.",
  },
  {
    selector: `${NON_TEXT_PARENT} > JSXExpressionContainer > LogicalExpression[operator='&&']`,
    message: "Use a ternary: `0 && …` renders 0 outside <Text>.",
  },
  {
    selector: "JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]",
    message: "React Native has no HTML elements.",
  },
  {
    selector: "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='aria-live']",
    message: "The native <Text> ignores aria-live. Call useAnnouncement.",
  },
  {
    selector: "ImportDeclaration[source.value='react-native'] > ImportSpecifier[imported.name=/^(Alert|Modal)$/]",
    message: "iOS drops a native modal that opens while another closes. Call useOverlays.",
  },
  {
    selector: "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
    message: "Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.",
  },
];

export const phoneConfig = {
  files: ["app/index.js", "{app,core}/src/**"],
  rules: {
    "no-restricted-globals": [
      "error",
      ...BROWSER_GLOBALS.map((name) => ({ name, message: "It is a browser API. Use a gateway." })),
    ],
    "no-restricted-properties": [
      "error",
      ...RECENT_METHODS.map((property) => ({ property, message: "Hermes may lack it, and no test runs on Hermes." })),
    ],
    "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
  },
};
