import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  listCaptures,
  listFiles,
  listMissing,
  readPlist,
  readText,
} from './projectFiles';
import { readXcodeTargets, type XcodeTarget } from './xcodeTargets';

type TargetCheck = (root: string, target: XcodeTarget) => string[];

const APP_TARGET_NAME = 'Epigraph';
const PATH_SETTINGS = [
  'INFOPLIST_FILE',
  'CODE_SIGN_ENTITLEMENTS',
  'SWIFT_OBJC_BRIDGING_HEADER',
];
/** The icon library's pod copies this font into the app. */
const ICON_FONT_FILE_NAME = 'MaterialDesignIcons.ttf';
const SWIFT_TYPE_PATTERN = /^(?:final )?(?:class|struct|enum) (\w+)/gm;

function readSources(root: string, filePaths: string[]): string {
  return filePaths
    .filter(filePath => /\.(swift|mm)$/.test(filePath))
    .map(filePath => readText(root, filePath).replace(/^\s*\/\/.*$/gm, ''))
    .join('\n');
}

const checkPathsExist: TargetCheck = (root, { filePaths, configurations }) => {
  const settingPaths = configurations
    .flatMap(settings => PATH_SETTINGS.flatMap(name => settings[name] ?? []))
    .map(settingPath => `ios/${settingPath}`);
  return [...new Set([...filePaths, ...settingPaths])]
    .filter(
      filePath =>
        !filePath.startsWith('$(') && !existsSync(path.join(root, filePath)),
    )
    .map(filePath => `${filePath} does not exist`);
};

const checkMembership: TargetCheck = (root, { name, filePaths }) => {
  const requiredPaths = listFiles(
    root,
    `ios/${name}`,
    /\.(swift|mm|xcprivacy)$/,
  );
  if (name === APP_TARGET_NAME) {
    requiredPaths.push(...listFiles(root, 'assets/fonts', /\.ttf$/));
  }
  return listMissing(requiredPaths, filePaths).map(
    filePath => `${filePath} is not in the target`,
  );
};

/** Covers the project's types that the sources use, and the classes that Info.plist names. */
const checkTypes: TargetCheck = (root, { name, filePaths }) => {
  const sources = readSources(root, filePaths);
  const projectTypes = listCaptures(
    readSources(root, listFiles(root, 'ios', /\.swift$/)),
    SWIFT_TYPE_PATTERN,
  );
  const usedTypes = [
    ...projectTypes.filter(typeName =>
      new RegExp(`\\b${typeName}\\b`).test(sources),
    ),
    ...listCaptures(
      readText(root, `ios/${name}/Info.plist`),
      /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    ),
  ];
  return listMissing(usedTypes, listCaptures(sources, SWIFT_TYPE_PATTERN)).map(
    typeName => `type ${typeName} is not compiled in the target`,
  );
};

const checkFonts: TargetCheck = (root, { name, filePaths }) => {
  const { UIAppFonts: registeredFonts = [] } = readPlist<{
    UIAppFonts?: string[];
  }>(root, `ios/${name}/Info.plist`);
  const bundledFonts = filePaths
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath));
  if (name === APP_TARGET_NAME) {
    bundledFonts.push(ICON_FONT_FILE_NAME);
  }
  const usedFonts = listCaptures(
    readSources(root, filePaths),
    /\.custom\("([\w-]+)"/g,
  ).map(font => `${font}.ttf`);
  return [
    ...listMissing(registeredFonts, bundledFonts).map(
      font => `font ${font} is not in the target`,
    ),
    ...listMissing(
      [...new Set([...bundledFonts, ...usedFonts])],
      registeredFonts,
    ).map(font => `font ${font} is not in UIAppFonts`),
  ];
};

const checkAssets: TargetCheck = (
  root,
  { name, filePaths, configurations },
) => {
  const contentsPaths = filePaths
    .filter(filePath => filePath.endsWith('.xcassets'))
    .flatMap(catalogPath => listFiles(root, catalogPath, /Contents\.json$/));
  const definedAssets = contentsPaths.map(
    contentsPath => path.parse(path.dirname(contentsPath)).name,
  );
  const { UILaunchScreen = {} } = readPlist<{
    UILaunchScreen?: Record<string, string>;
  }>(root, `ios/${name}/Info.plist`);
  const usedAssets = [
    ...listCaptures(
      readSources(root, filePaths),
      /Color\((?:named: )?"(\w+)"\)/g,
    ),
    ...Object.values(UILaunchScreen),
    ...configurations.flatMap(
      settings => settings.ASSETCATALOG_COMPILER_APPICON_NAME ?? [],
    ),
  ];
  const imagePaths = contentsPaths.flatMap(contentsPath =>
    listCaptures(readText(root, contentsPath), /"filename" ?: "(.+)"/g).map(
      fileName => path.posix.join(path.dirname(contentsPath), fileName),
    ),
  );
  return [
    ...listMissing(usedAssets, definedAssets).map(
      asset => `asset ${asset} is not in the target`,
    ),
    ...imagePaths
      .filter(imagePath => !existsSync(path.join(root, imagePath)))
      .map(imagePath => `${imagePath} does not exist`),
  ];
};

function checkTarget(root: string, target: XcodeTarget): string[] {
  // The other checks read these files.
  const pathProblems = checkPathsExist(root, target);
  const problems =
    pathProblems.length > 0
      ? pathProblems
      : [checkMembership, checkTypes, checkFonts, checkAssets].flatMap(check =>
          check(root, target),
        );
  return problems.map(problem => `${target.name}: ${problem}`);
}

function checkExtensionsEmbedded(targets: XcodeTarget[]): string[] {
  const appFilePaths =
    targets.find(({ name }) => name === APP_TARGET_NAME)?.filePaths ?? [];
  return targets
    .filter(({ name }) => name !== APP_TARGET_NAME)
    .filter(
      ({ name }) =>
        !appFilePaths.includes(`$(BUILT_PRODUCTS_DIR)/${name}.appex`),
    )
    .map(({ name }) => `${APP_TARGET_NAME}: extension ${name} is not embedded`);
}

export function checkIosReferences(root: string): string[] {
  const targets = readXcodeTargets(root);
  return [
    ...targets.flatMap(target => checkTarget(root, target)),
    ...checkExtensionsEmbedded(targets),
  ];
}
