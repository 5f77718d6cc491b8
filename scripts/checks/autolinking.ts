import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from './commands';
import { readText } from './projectFiles';

type PlatformConfigs = Record<string, object | null>;

interface ReactNativeConfig {
  project: PlatformConfigs;
  dependencies: Record<string, { platforms: PlatformConfigs }>;
}

function hasNativeCode(root: string, packageName: string): boolean {
  const fileNames = readdirSync(path.join(root, 'node_modules', packageName));
  return (
    packageName !== 'react-native' &&
    fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

/** Checks that the CLI finds both projects, and links each native dependency into both. */
export function checkAutolinking(root: string): string[] {
  const config: ReactNativeConfig = JSON.parse(
    runReactNative(root, ['config']),
  );
  const { dependencies } = JSON.parse(readText(root, 'package.json'));
  const nativePackages = Object.keys(dependencies).filter(packageName =>
    hasNativeCode(root, packageName),
  );

  return ['android', 'ios'].flatMap(platform => {
    if (!config.project[platform]) {
      return [`the ${platform} project was not found`];
    }
    return nativePackages
      .filter(
        packageName => !config.dependencies[packageName]?.platforms[platform],
      )
      .map(packageName => `${packageName} is not linked on ${platform}`);
  });
}
