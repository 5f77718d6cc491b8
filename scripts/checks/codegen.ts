import { runCommand, withTemporaryDirectory } from './commands';
import {
  KOTLIN_DIRECTORY,
  listCaptures,
  listFiles,
  listMissing,
  readText,
} from './projectFiles';

const CODEGEN_SCRIPT_PATH =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const JAVA_SPEC_DIRECTORY =
  'android/android/app/build/generated/source/codegen/java';
const HEADER_PATH =
  'ios/build/generated/ios/ReactCodegen/EpigraphSpecs/EpigraphSpecs.h';

/** Returns the text of the first file that matches `pattern`, or an empty string. */
function readMatchingFile(
  root: string,
  directory: string,
  pattern: RegExp,
): string {
  const [filePath] = listFiles(root, directory, pattern);
  return filePath ? readText(root, filePath) : '';
}

/** Returns the name and parameter count of each method, such as `removeEntry/2`. */
function listSignatures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(
    ([, name, parameters = '']) => `${name}/${parameters.split(',').length}`,
  );
}

/** Returns the selector of each instance method, such as `removeEntry:resolve:reject:`. */
function listSelectors(source: string): string[] {
  return listCaptures(source, /^- \(void\)([^;{]+)/gm).map(
    declaration => declaration.match(/\w+:/g)?.join('') ?? declaration,
  );
}

function compareMethods(
  className: string,
  generatedMethods: string[],
  implementedMethods: string[],
): string[] {
  if (generatedMethods.length === 0) {
    return [`${className}: codegen generated no spec`];
  }
  return listMissing(generatedMethods, implementedMethods).map(
    method => `${className}: method ${method} is not implemented`,
  );
}

/** A module has the same class name, `className`, on both platforms. */
function checkModule(
  root: string,
  outputDirectory: string,
  moduleName: string,
  className: string,
): string[] {
  const javaSpec = readMatchingFile(
    outputDirectory,
    JAVA_SPEC_DIRECTORY,
    new RegExp(`/${moduleName}Spec\\.java$`),
  );
  const kotlinSource = readMatchingFile(
    root,
    KOTLIN_DIRECTORY,
    new RegExp(`/${className}\\.kt$`),
  );
  const header = readText(outputDirectory, HEADER_PATH);
  const [protocol = ''] = listCaptures(
    header,
    new RegExp(`@protocol ${moduleName}Spec ([^@]+)@end`, 'g'),
  );
  const objectiveCSource = readMatchingFile(
    root,
    'ios',
    new RegExp(`/${className}\\.mm$`),
  );
  return [
    ...compareMethods(
      `${className}.kt`,
      listSignatures(javaSpec, /public abstract \w+ (\w+)\((.*)\)/g),
      listSignatures(kotlinSource, /override fun (\w+)\((.*)\)/g),
    ),
    ...compareMethods(
      `${className}.mm`,
      listSelectors(protocol),
      listSelectors(objectiveCSource),
    ),
  ];
}

/** Runs codegen for both platforms, and compares the app's modules with their generated specs. */
export function checkCodegen(root: string): string[] {
  const { codegenConfig } = JSON.parse(readText(root, 'package.json'));
  const classNames: Record<string, string> = codegenConfig.ios.modulesProvider;
  return withTemporaryDirectory(outputDirectory => {
    for (const platform of ['android', 'ios']) {
      runCommand(root, process.execPath, [
        CODEGEN_SCRIPT_PATH,
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}/${platform}`,
      ]);
    }
    return Object.entries(classNames).flatMap(([moduleName, className]) =>
      checkModule(root, outputDirectory, moduleName, className),
    );
  });
}
