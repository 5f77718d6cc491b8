import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runReactNative, withTemporaryDirectory } from './commands';

export interface BundleSummary {
  platform: string;
  bytecodeByteCount: number;
  /** Relative to the project root. */
  modulePaths: string[];
}

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTE_COUNT = 7.5 * BYTES_PER_MEGABYTE;
const HERMES_COMPILER_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Uses the options of the Gradle and Xcode release builds, which leave minification to Hermes. */
function buildBundle(
  root: string,
  platform: string,
  outputDirectory: string,
): BundleSummary {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative(root, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const compilerPath = path.join(
    root,
    'node_modules/hermes-compiler/hermesc',
    `${HERMES_COMPILER_PATHS[process.platform]}`,
  );
  runCommand(root, compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    platform,
    bytecodeByteCount: statSync(bytecodePath).size,
    modulePaths: sources.map(source => path.relative(root, source)),
  };
}

export function listBundleProblems({
  platform,
  bytecodeByteCount,
  modulePaths,
}: BundleSummary): string[] {
  const problems = modulePaths
    .filter(modulePath => modulePath.startsWith(`dev${path.sep}`))
    .map(modulePath => `the ${platform} bundle contains ${modulePath}`);
  // Without the entry file, modulePaths is not relative to the root and the filter above finds nothing.
  if (!modulePaths.includes('index.js')) {
    problems.push(`the ${platform} source map does not list index.js`);
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    problems.push(
      `the ${platform} bytecode is ${formatMegabytes(
        bytecodeByteCount,
      )}, over the limit of ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}`,
    );
  }
  return problems;
}

export function checkBundles(root: string): string[] {
  return ['android', 'ios'].flatMap(platform => {
    const summary = withTemporaryDirectory(directory =>
      buildBundle(root, platform, directory),
    );
    console.log(
      `     ${platform}: ${
        summary.modulePaths.length
      } modules, ${formatMegabytes(summary.bytecodeByteCount)} of bytecode`,
    );
    return listBundleProblems(summary);
  });
}
