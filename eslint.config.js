import expo from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import globals from "globals";

/** Each folder of the app, and the other folders that it may import. All may import `utils`. */
const LAYERS = {
  screens: ["components", "hooks", "stores", "theme", "diary", "assets"],
  components: ["hooks", "stores", "theme", "diary"],
  hooks: ["stores", "theme", "diary"],
  stores: ["diary", "services", "translations"],
  diary: [],
  services: ["video", "theme"],
  video: [],
  theme: [],
  translations: [],
  utils: [],
};
const FOLDERS = [...Object.keys(LAYERS), "tools", "tests", "e2e", "bench"];
const PLATFORM_FREE = ["diary", "video", "utils", "theme"];
const APP = ["App.js", "index.js", ...Object.keys(LAYERS).map((folder) => `${folder}/**`)];
const VIEWS = ["App.js", "screens/**", "components/**"];

/** One rule for each depth, as only a path that climbs to the root leaves the folder. */
const layerRules = Object.entries(LAYERS).flatMap(([folder, allowed]) =>
  [1, 2, 3, 4].map((depth) => {
    const barred = FOLDERS.filter((other) => ![folder, "utils", ...allowed].includes(other));
    const patterns = [
      {
        regex: `^(\\.\\./){${depth}}(${barred.join("|")})(/|$)`,
        message: `${folder}/ may import only: ${["utils", ...allowed].join(", ")}.`,
      },
      { regex: "^node:", message: "The app does not run on Node." },
    ];
    if (PLATFORM_FREE.includes(folder)) {
      patterns.push({ regex: "^@?(react|expo|firebase|zustand)", message: "Hand it in instead." });
    }
    return {
      files: [`${folder}/${"*/".repeat(depth - 1)}*.js`],
      rules: { "no-restricted-imports": ["error", { patterns }] },
    };
  }),
);

const HERMES_LACKS = [
  ...[
    ...["toSorted", "toBase64", "toHex", "setFromBase64", "transferToFixedLength", "getOrInsert"],
    ...["throwIfAborted", "formatRange"],
  ].map((property) => ({ property })),
  ...Object.entries({
    Object: ["groupBy"],
    Map: ["groupBy"],
    Array: ["fromAsync"],
    Math: ["sumPrecise", "f16round"],
    RegExp: ["escape"],
    Symbol: ["dispose", "asyncDispose"],
    Uint8Array: ["fromBase64", "fromHex"],
    AbortSignal: ["abort"],
    signal: ["reason"],
    Intl: [
      ...["DisplayNames", "DurationFormat", "ListFormat", "Locale", "RelativeTimeFormat"],
      ...["Segmenter", "supportedValuesOf"],
    ],
  }).flatMap(([object, names]) => names.map((property) => ({ object, property }))),
].map((entry) => ({ ...entry, message: "Hermes or React Native lacks it." }));

/** The web's globals that React Native and Expo provide in full. Their Blob, for one, holds no bytes. */
const PHONE_GLOBALS = [
  ...["setTimeout", "clearTimeout", "setInterval", "clearInterval", "queueMicrotask"],
  ...["requestAnimationFrame", "cancelAnimationFrame", "performance", "console", "structuredClone"],
  ...["fetch", "URL", "URLSearchParams", "AbortController", "AbortSignal", "atob", "btoa"],
  ...["TextDecoder", "TextEncoder", "ReadableStream", "WritableStream", "Intl"],
];

const MISSING_GLOBALS = [
  ...Object.keys(globals.browser).filter((name) => !PHONE_GLOBALS.includes(name)),
  ...["Atomics", "Buffer", "FinalizationRegistry", "Float16Array", "Iterator", "SharedArrayBuffer"],
];

const HERMES_SYNTAX = [
  {
    selector:
      "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|toArray|take)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
    message: "Hermes lacks iterator helpers: spread into an array first.",
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
    message: "Expo's TextDecoder reads only UTF-8.",
  },
  { selector: "Literal[regex.flags=/v/]", message: "Hermes lacks the v flag." },
];

const VIEW_SYNTAX = [
  { selector: "JSXText[value=/[A-Za-z]/]", message: "Texts go through i18next." },
  {
    selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]",
    message: "Colours belong in theme/.",
  },
  {
    selector: "Property[key.name=/^(margin|padding|border)(Left|Right)/]",
    message: "Use start and end, which mirror in right-to-left languages.",
  },
];

export default [
  { ignores: ["ios", "android", ".cache", ".expo", ".local", "video/page/built.js"] },
  ...expo,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      // These parse every imported package, which takes minutes. The bundlers check the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
    settings: { "import/ignore": ["node_modules", "built\\.js$", "\\.(json|cjs|bin|wasm)$"] },
  },
  {
    files: ["*.config.js", "**/*.cjs", "{tools,tests,e2e,bench,functions}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/phone/**"], languageOptions: { globals: globals.jest } },
  ...layerRules,
  {
    files: APP,
    // These run only in a browser engine. The app's end of the link shares one file with the page.
    ignores: ["video/page/**", "!video/page/peer.js", "**/*.web.js"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": ["error", ...HERMES_LACKS],
      "no-restricted-globals": ["error", ...MISSING_GLOBALS],
      "no-restricted-syntax": ["error", ...HERMES_SYNTAX],
    },
  },
  {
    files: VIEWS,
    plugins: { i18next },
    rules: {
      "no-restricted-syntax": ["error", ...HERMES_SYNTAX, ...VIEW_SYNTAX],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          // Names in code ("white", "chevron-back", "day.title") and bare punctuation are not prose.
          words: { exclude: [/^[a-z][\w.-]*$/, /^[^\p{L}]+$/u] },
          "jsx-attributes": {
            include: ["label", "aria-label", "title", "subtitle", "hint", "text", "placeholder"],
          },
        },
      ],
    },
  },
];
