import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidReferences } from '../../scripts/checks/androidReferences';
import { listBundleProblems } from '../../scripts/checks/bundles';
import { checkContracts } from '../../scripts/checks/contracts';
import { checkIosReferences } from '../../scripts/checks/iosReferences';
import { listFiles } from '../../scripts/checks/projectFiles';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID = 'android/app/src/main';
const KOTLIN = `${ANDROID}/java/app/epigraph`;
const XCODE_PROJECT = 'ios/Epigraph.xcodeproj/project.pbxproj';

let copyRoot: string;

beforeEach(() => {
  copyRoot = fs.mkdtempSync(path.join(tmpdir(), 'epigraph-copy-'));
  const filePaths = [
    'android',
    'ios',
    'assets',
    'src/platform',
    'src/types',
  ].flatMap(directory => listFiles(PROJECT_ROOT, directory, /./));
  for (const filePath of [
    ...filePaths,
    'app.json',
    'src/formats/importLimits.ts',
  ]) {
    fs.cpSync(path.join(PROJECT_ROOT, filePath), path.join(copyRoot, filePath));
  }
});

afterEach(() => fs.rmSync(copyRoot, { recursive: true }));

function replaceInFile(
  filePath: string,
  pattern: string | RegExp,
  replacement: string,
) {
  const absolutePath = path.join(copyRoot, filePath);
  fs.writeFileSync(
    absolutePath,
    fs.readFileSync(absolutePath, 'utf8').replace(pattern, replacement),
  );
}

/** Matches the last line that puts `fileName` in a build phase. */
function matchBuildPhaseEntry(fileName: string): RegExp {
  return new RegExp(
    `\\w+ /\\* ${fileName} in [\\w ]+ \\*/,(?![^]*${fileName} in)`,
  );
}

test('the intact project has no broken reference', () => {
  expect(
    [checkAndroidReferences, checkIosReferences, checkContracts].flatMap(
      check => check(copyRoot),
    ),
  ).toEqual([]);
});

describe('Android references', () => {
  test.each([
    [
      'resource string/widget_name',
      `${ANDROID}/res/values/strings.xml`,
      '"widget_name"',
      '"renamed"',
    ],
    [
      'resource color/surface',
      `${ANDROID}/res/values/colors.xml`,
      '"surface"',
      '"renamed"',
    ],
    [
      'resource id/quote_text',
      `${ANDROID}/res/layout/widget_quote.xml`,
      '@+id/quote_text',
      '@+id/renamed',
    ],
    [
      'resource layout/missing',
      `${KOTLIN}/widget/WidgetViews.kt`,
      'R.layout.widget_prompt',
      'R.layout.missing',
    ],
    [
      'class app.epigraph.widget.Missing',
      `${ANDROID}/AndroidManifest.xml`,
      'QuoteWidgetProvider',
      'Missing',
    ],
    [
      'import app.epigraph.writeTextAtomically',
      `${KOTLIN}/AtomicWrite.kt`,
      'writeTextAtomically',
      'renamed',
    ],
  ])('reports %s', (expectedProblem, filePath, pattern, replacement) => {
    replaceInFile(filePath, pattern, replacement);

    expect(checkAndroidReferences(copyRoot)).toContainEqual(
      expect.stringContaining(expectedProblem),
    );
  });
});

describe('iOS references', () => {
  test.each([
    ['QuoteWidgetView.swift', 'QuoteWidgetView.swift is not in the target'],
    [
      'StorageDirectories.swift',
      'type StorageDirectories is not compiled in the target',
    ],
    ['Literata-Italic.ttf', 'font Literata-Italic.ttf is not in the target'],
    ['Colors.xcassets', 'asset ThemePrimary is not in the target'],
    ['EpigraphShare.appex', 'extension EpigraphShare is not embedded'],
  ])('reports %s missing from a build phase', (fileName, expectedProblem) => {
    replaceInFile(XCODE_PROJECT, matchBuildPhaseEntry(fileName), '');

    expect(checkIosReferences(copyRoot)).toContainEqual(
      expect.stringContaining(expectedProblem),
    );
  });

  test.each([
    'ios/Shared/ShareQueue.swift',
    'ios/EpigraphWidget/EpigraphWidget.entitlements',
    'ios/Epigraph/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  ])('reports the deletion of %s', filePath => {
    fs.rmSync(path.join(copyRoot, filePath));

    expect(checkIosReferences(copyRoot)).toContainEqual(
      expect.stringContaining(`${filePath} does not exist`),
    );
  });

  test.each([
    ['type Missing', 'ios/Epigraph/Info.plist', 'SceneDelegate<', 'Missing<'],
    [
      'font Oswald-Medium.ttf is not in UIAppFonts',
      'ios/Epigraph/Info.plist',
      '<string>Oswald-Medium.ttf</string>',
      '',
    ],
    [
      'font Missing.ttf',
      'ios/EpigraphWidget/QuoteWidgetView.swift',
      'Literata-Italic',
      'Missing',
    ],
  ])('reports %s', (expectedProblem, filePath, pattern, replacement) => {
    replaceInFile(filePath, pattern, replacement);

    expect(checkIosReferences(copyRoot)).toContainEqual(
      expect.stringContaining(expectedProblem),
    );
  });

  test('throws on a reference to an undefined object', () => {
    replaceInFile(
      XCODE_PROJECT,
      /fileRef = \w+ (\/\* AppDelegate)/,
      'fileRef = MISSING $1',
    );

    expect(() => checkIosReferences(copyRoot)).toThrow(
      'object MISSING is not defined',
    );
  });
});

describe('contracts', () => {
  test.each([
    ['snapshot keys', 'src/types/widget.ts', 'quoteId:', 'renamed:'],
    [
      'snapshot keys',
      `${KOTLIN}/widget/WidgetSnapshot.kt`,
      '"startDate"',
      '"renamed"',
    ],
    [
      'snapshot keys',
      'ios/EpigraphWidget/WidgetSnapshot.swift',
      'let author',
      'let renamed',
    ],
    ['snapshot version', 'src/types/widget.ts', 'version: 1', 'version: 2'],
    [
      'share entry keys',
      'ios/Shared/ShareQueue.swift',
      '"fileName"',
      '"renamed"',
    ],
    [
      'share entry keys',
      `${KOTLIN}/share/ShareQueue.kt`,
      '"byteCount"',
      '"renamed"',
    ],
    ['file size limit', `${KOTLIN}/share/ShareQueue.kt`, '= 100', '= 50'],
    [
      'App Group id',
      'ios/EpigraphShare/EpigraphShare.entitlements',
      'group.app',
      'group.renamed',
    ],
    [
      'directory excluded from backup',
      'src/platform/native/storePaths.ts',
      '/Epigraph',
      '/Renamed',
    ],
    [
      'URL scheme',
      `${KOTLIN}/widget/WidgetViews.kt`,
      'epigraph://',
      'renamed://',
    ],
    ['root component name', 'app.json', 'Epigraph', 'Renamed'],
  ])(
    'reports a mismatch in %s in %s',
    (contractName, filePath, pattern, replacement) => {
      replaceInFile(filePath, pattern, replacement);

      expect(checkContracts(copyRoot)).toEqual([
        expect.stringContaining(`mismatch in ${contractName}`),
      ]);
    },
  );
});

test('the syntax check names each malformed file and exits with status 1', () => {
  const edits = [
    [`${KOTLIN}/MainActivity.kt`, 'ReactActivity() {', 'ReactActivity( {'],
    ['ios/Epigraph/SceneDelegate.swift', 'else { return }', 'else { return'],
    [`${ANDROID}/AndroidManifest.xml`, '</activity>', ''],
    ['ios/Epigraph/Info.plist', '</array>', ''],
    [XCODE_PROJECT, 'objects = {', 'objects = '],
  ];
  edits.forEach(edit => replaceInFile(...edit));

  // Jest cannot load the WebAssembly grammars, so the check runs as a command.
  const { status, stdout } = spawnSync(
    process.execPath,
    [
      require.resolve('tsx/cli'),
      path.join(PROJECT_ROOT, 'scripts/checkNative.ts'),
      'syntax',
    ],
    { cwd: copyRoot, encoding: 'utf8' },
  );

  expect(stdout.match(/(?<=^ +)\S+(?=: )/gm)).toEqual(
    expect.arrayContaining(edits.map(([filePath]) => filePath)),
  );
  expect(status).toBe(1);
});

describe('bundles', () => {
  const summary = {
    platform: 'ios',
    bytecodeByteCount: 7_500_000,
    modulePaths: ['index.js', 'node_modules/library/dev/index.js'].map(
      path.normalize,
    ),
  };

  test('accepts bytecode at the size limit', () => {
    expect(listBundleProblems(summary)).toEqual([]);
  });

  test('reports bytecode over the size limit', () => {
    expect(
      listBundleProblems({ ...summary, bytecodeByteCount: 7_500_001 }),
    ).toEqual([expect.stringContaining('over the limit')]);
  });

  test('reports a module from dev/', () => {
    expect(
      listBundleProblems({
        ...summary,
        modulePaths: ['index.js', path.normalize('dev/testKeys.ts')],
      }),
    ).toEqual([expect.stringContaining('testKeys.ts')]);
  });
});
