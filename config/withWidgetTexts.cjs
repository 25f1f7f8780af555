// iOS's widget gallery reads a widget's name and description from the widget's own bundle, for
// which expo-widgets writes only English. This adds a string catalog with the other languages.
const fs = require("node:fs");
const path = require("node:path");
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET = "ExpoWidgetsTarget";
const CATALOG = "Localizable.xcstrings";

/** SwiftUI looks a text up by its English wording. */
function catalogOf(texts) {
  const entryOf = (key) => {
    const units = Object.entries(texts).map(([code, widget]) => [
      code,
      { stringUnit: { state: "translated", value: widget[key] } },
    ]);
    return [texts.en[key], { localizations: Object.fromEntries(units) }];
  };
  const strings = Object.fromEntries(["today", "description"].map(entryOf));
  return { sourceLanguage: "en", version: "1.0", strings };
}

/** `texts` holds each language's `widget` section. List this plugin before expo-widgets. */
module.exports = function withWidgetTexts(config, texts) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const file = path.join(mod.modRequest.platformProjectRoot, TARGET, CATALOG);
    fs.writeFileSync(file, JSON.stringify(catalogOf(texts), null, 2));
    if (project.hasFile(CATALOG)) return mod;

    // A file given to `addBuildPhase` would be in no group, and Xcode would look for it in ios/.
    const targetUuid = project.findTargetKey(TARGET);
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      filepath: CATALOG,
      groupName: TARGET,
      isBuildFile: true,
    });
    project.hasFile(CATALOG).lastKnownFileType = "text.json.xcstrings";
    return mod;
  });
};
