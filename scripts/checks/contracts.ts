// Compares the names and values that TypeScript, Kotlin, Swift and the property lists each declare.
import {
  ANDROID_SOURCE_DIRECTORY,
  KOTLIN_DIRECTORY,
  listCaptures,
  readText,
} from './projectFiles';

/** The values that the first capture group of `pattern` finds in `filePath`. */
interface Declaration {
  filePath: string;
  pattern: RegExp;
}

/** Every declaration of a contract must yield the same set of values. */
interface Contract {
  name: string;
  declarations: Declaration[];
}

const KOTLIN = `${KOTLIN_DIRECTORY}/app/epigraph`;
const ADAPTERS = 'src/platform/native';
const TYPESCRIPT_FIELD_PATTERN = /^ {2}(\w+)\??: /gm;

const CONTRACTS: Contract[] = [
  {
    name: 'snapshot keys',
    declarations: [
      { filePath: 'src/types/widget.ts', pattern: TYPESCRIPT_FIELD_PATTERN },
      {
        filePath: `${KOTLIN}/widget/WidgetSnapshot.kt`,
        pattern: /json\.\w+\("(\w+)"\)/g,
      },
      {
        filePath: 'ios/EpigraphWidget/WidgetSnapshot.swift',
        pattern: /^ {2}let (\w+): /gm,
      },
    ],
  },
  {
    name: 'snapshot version',
    declarations: [
      { filePath: 'src/types/widget.ts', pattern: /version: (\d+)/g },
      {
        filePath: `${KOTLIN}/widget/WidgetSnapshot.kt`,
        pattern: /SUPPORTED_VERSION = (\d+)/g,
      },
      {
        filePath: 'ios/EpigraphWidget/WidgetSnapshot.swift',
        pattern: /supportedVersion = (\d+)/g,
      },
    ],
  },
  {
    name: 'share entry keys',
    declarations: [
      {
        filePath: `${ADAPTERS}/specs/NativeShareQueue.ts`,
        pattern: TYPESCRIPT_FIELD_PATTERN,
      },
      {
        filePath: `${KOTLIN}/share/ShareQueue.kt`,
        pattern: /\.(?:put|getBoolean)\("(\w+)"/g,
      },
      {
        filePath: 'ios/Shared/ShareQueue.swift',
        pattern: /"(\w+)"(?=:|\] =)/g,
      },
    ],
  },
  {
    name: 'file size limit',
    declarations: [
      {
        filePath: 'src/formats/importLimits.ts',
        pattern: /MAX_IMPORT_BYTE_COUNT = (.+);/g,
      },
      {
        filePath: `${KOTLIN}/share/ShareQueue.kt`,
        pattern: /MAX_FILE_BYTE_COUNT = (.+)/g,
      },
      {
        filePath: 'ios/Shared/ShareQueue.swift',
        pattern: /maxFileByteCount = (.+)/g,
      },
    ],
  },
  {
    name: 'App Group id',
    declarations: [
      {
        filePath: 'ios/Shared/StorageDirectories.swift',
        pattern: /appGroupId = "(.+)"/g,
      },
      ...['Epigraph', 'EpigraphWidget', 'EpigraphShare'].map(target => ({
        filePath: `ios/${target}/${target}.entitlements`,
        pattern: /<string>(group\..+)<\/string>/g,
      })),
    ],
  },
  {
    name: 'directory excluded from backup',
    declarations: [
      {
        filePath: `${ADAPTERS}/storePaths.ts`,
        pattern: /\$\{LibraryDirectoryPath\}\/(\w+)/g,
      },
      {
        filePath: 'ios/Shared/StorageDirectories.swift',
        pattern: /named: "(\w+)", in: library/g,
      },
    ],
  },
  {
    name: 'URL scheme',
    declarations: [
      { filePath: `${ADAPTERS}/linkService.ts`, pattern: /'(\w+):\/\//g },
      {
        filePath: `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`,
        pattern: /android:scheme="(\w+)"/g,
      },
      { filePath: `${KOTLIN}/widget/WidgetViews.kt`, pattern: /"(\w+):\/\//g },
      {
        filePath: 'ios/Epigraph/Info.plist',
        pattern: /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(\w+)/g,
      },
      {
        filePath: 'ios/EpigraphWidget/WidgetSnapshot.swift',
        pattern: /"(\w+):\/\//g,
      },
    ],
  },
  {
    name: 'root component name',
    declarations: [
      { filePath: 'app.json', pattern: /"name": "(\w+)"/g },
      {
        filePath: `${KOTLIN}/MainActivity.kt`,
        pattern: /getMainComponentName\(\): String = "(\w+)"/g,
      },
      {
        filePath: 'ios/Epigraph/AppDelegate.swift',
        pattern: /withModuleName: "(\w+)"/g,
      },
    ],
  },
];

function checkContract(
  root: string,
  { name, declarations }: Contract,
): string[] {
  const valueLists = declarations.map(({ filePath, pattern }) =>
    listCaptures(readText(root, filePath), pattern).sort().join(', '),
  );
  if (
    valueLists.every(
      valueList => valueList !== '' && valueList === valueLists[0],
    )
  ) {
    return [];
  }
  const details = declarations.map(
    ({ filePath }, index) => `${filePath} has [${valueLists[index]}]`,
  );
  return [`mismatch in ${name}: ${details.join('; ')}`];
}

export function checkContracts(root: string): string[] {
  return CONTRACTS.flatMap(contract => checkContract(root, contract));
}
