import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { android as englishText } from '../locales/en.json';
import { android as croatianText } from '../locales/hr.json';

const TARGET_NAME = 'ExpoWidgetsTarget';
const STRING_CATALOG_FILE = 'Localizable.xcstrings';
const PRIVACY_MANIFEST_FILE = 'PrivacyInfo.xcprivacy';
const FILE_TYPES = {
  [STRING_CATALOG_FILE]: 'text.json.xcstrings',
  [PRIVACY_MANIFEST_FILE]: 'text.xml',
};

/** The used methods of the `xcode` package, which has no type declarations. */
interface XcodeProject {
  findTargetKey: (name: string) => string | null;
  getFirstProject: () => { firstProject: { mainGroup: string } };
  hasFile: (filePath: string) => unknown;
  addKnownRegion: (language: string) => void;
  generateUuid: () => string;
  addBuildPhase: (filePaths: string[], type: string, name: string, targetKey: string) => void;
  addFile: (filePath: string, groupKey: string, options: { lastKnownFileType: string }) => object;
  addToPbxBuildFileSection: (file: object) => void;
  addToPbxResourcesBuildPhase: (file: object) => void;
}

/** SwiftUI looks up a widget's gallery name and description by their English text. */
function createStringCatalog(): string {
  const translations: Record<string, string> = croatianText;
  const strings = Object.entries(englishText).map(([name, text]) => {
    const stringUnit = { state: 'translated', value: translations[name] };
    return [text, { localizations: { hr: { stringUnit } } }] as const;
  });
  return JSON.stringify({
    version: '1.0',
    sourceLanguage: 'en',
    strings: Object.fromEntries(strings),
  });
}

function addResources(project: XcodeProject): void {
  if (project.hasFile(`${TARGET_NAME}/${STRING_CATALOG_FILE}`)) return;

  const target = project.findTargetKey(TARGET_NAME);
  if (!target) throw new Error(`The Xcode project has no target named ${TARGET_NAME}.`);
  const { mainGroup } = project.getFirstProject().firstProject;
  project.addKnownRegion('hr');
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);

  for (const [fileName, lastKnownFileType] of Object.entries(FILE_TYPES)) {
    const file = project.addFile(`${TARGET_NAME}/${fileName}`, mainGroup, { lastKnownFileType });
    const buildFile = { ...file, uuid: project.generateUuid(), target };
    project.addToPbxBuildFileSection(buildFile);
    project.addToPbxResourcesBuildPhase(buildFile);
  }
}

/** Adds the Croatian gallery text and the app's privacy manifest to the iOS widget extension. */
const withWidgetExtensionResources: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    await writeFile(path.join(targetDirectory, STRING_CATALOG_FILE), createStringCatalog());
    await copyFile(
      path.join(IOSConfig.Paths.getSourceRoot(projectRoot), PRIVACY_MANIFEST_FILE),
      path.join(targetDirectory, PRIVACY_MANIFEST_FILE),
    );
    addResources(mod.modResults as XcodeProject);
    return mod;
  });

export default withWidgetExtensionResources;
