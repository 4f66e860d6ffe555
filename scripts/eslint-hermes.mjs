// Bans the built-ins that browsers and Node have, and that cannot be counted on in the tablets' Hermes.
const message = "Hermes, the tablets' engine, may lack this.";

const METHODS = [
  ...["toSorted", "toReversed", "toSpliced", "isWellFormed", "toWellFormed"],
  ...["union", "intersection", "difference", "symmetricDifference"],
  ...["isSubsetOf", "isSupersetOf", "isDisjointFrom"],
];
const STATICS = {
  Object: ["groupBy"],
  Map: ["groupBy"],
  Array: ["fromAsync"],
  Promise: ["try", "withResolvers"],
  RegExp: ["escape"],
  Intl: ["Segmenter", "ListFormat", "PluralRules", "RelativeTimeFormat", "DisplayNames"],
};
const ITERATOR = "[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]";

export default {
  files: ["{app,lib}/**/*.{ts,tsx}"],
  ignores: ["**/*.test.{ts,tsx}", "**/*.web.ts"],
  rules: {
    "no-restricted-globals": [
      "error",
      ...["Iterator", "Temporal"].map((name) => ({ name, message })),
    ],
    "no-restricted-properties": [
      "error",
      ...Object.entries(STATICS).flatMap(([object, names]) =>
        names.map((property) => ({ object, property, message })),
      ),
    ],
    "no-restricted-syntax": [
      "error",
      ...[
        `CallExpression[callee.property.name=/^(${METHODS.join("|")})$/][callee.object.name!="z"]`,
        `MemberExpression[property.name!="next"] > CallExpression.object${ITERATOR}`,
      ].map((selector) => ({ selector, message })),
    ],
  },
};
