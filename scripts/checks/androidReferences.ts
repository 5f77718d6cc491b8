import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  KOTLIN_DIRECTORY,
  listCaptures,
  listFiles,
  listMissing,
  readText,
} from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;
const MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
/** AppCompat defines the resources with this prefix. */
const LIBRARY_RESOURCE_PATTERN = /\/abc_/;

/** Returns the resources that one file defines, each as `type/name`. */
function listDefinedResources(root: string, filePath: string): string[] {
  const directoryName = path.basename(path.dirname(filePath));
  // A value that exists only under a qualifier, such as values-night, is missing on other devices.
  if (directoryName.startsWith('values-')) {
    return [];
  }
  const xml = filePath.endsWith('.xml') ? readText(root, filePath) : '';
  if (directoryName === 'values') {
    return [...xml.matchAll(/<(\w+) name="([\w.]+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    );
  }
  const [type] = directoryName.split('-');
  return [
    `${type}/${path.parse(filePath).name}`,
    ...listCaptures(xml, /"@\+(id\/\w+)"/g),
  ];
}

function listReferencedResources(root: string, filePath: string): string[] {
  const text = readText(root, filePath);
  const references = filePath.endsWith('.kt')
    ? listCaptures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map(reference =>
        reference.replace('.', '/'),
      )
    : listCaptures(text, /[">]@(\w+\/[\w.]+)/g);
  return references.filter(
    reference => !LIBRARY_RESOURCE_PATTERN.test(reference),
  );
}

function checkResources(root: string): string[] {
  const definedResources = listFiles(
    root,
    RESOURCE_DIRECTORY,
    /\.(xml|png)$/,
  ).flatMap(filePath => listDefinedResources(root, filePath));
  return listFiles(root, ANDROID_SOURCE_DIRECTORY, /\.(xml|kt)$/).flatMap(
    filePath =>
      listMissing(
        listReferencedResources(root, filePath),
        definedResources,
      ).map(resource => `${filePath}: resource ${resource} is not defined`),
  );
}

/** Returns the qualified names of the top-level classes, objects and functions. */
function listKotlinDeclarations(root: string): string[] {
  return listFiles(root, KOTLIN_DIRECTORY, /\.kt$/).flatMap(filePath => {
    const source = readText(root, filePath);
    const [packageName] = listCaptures(source, /^package (\S+)/gm);
    return listCaptures(
      source,
      /^(?:data )?(?:class|object|fun) (?:\w+\.)?(\w+)/gm,
    ).map(name => `${packageName}.${name}`);
  });
}

function checkClasses(root: string): string[] {
  const [namespace] = listCaptures(
    readText(root, 'android/app/build.gradle'),
    /namespace "(.+)"/g,
  );
  const declarations = [`${namespace}.R`, ...listKotlinDeclarations(root)];

  const manifestClasses = listCaptures(
    readText(root, MANIFEST_PATH),
    /android:name="(\.[\w.]+)"/g,
  ).map(name => `${namespace}${name}`);
  const manifestProblems = listMissing(manifestClasses, declarations).map(
    name => `${MANIFEST_PATH}: class ${name} is not declared`,
  );

  const importProblems = listFiles(root, KOTLIN_DIRECTORY, /\.kt$/).flatMap(
    filePath => {
      // The codegen check covers the generated specs package.
      const localImports = listCaptures(
        readText(root, filePath),
        /^import (\S+)/gm,
      ).filter(
        name =>
          name.startsWith(`${namespace}.`) &&
          !name.startsWith(`${namespace}.specs.`),
      );
      return listMissing(localImports, declarations).map(
        name => `${filePath}: import ${name} is not declared`,
      );
    },
  );
  return [...manifestProblems, ...importProblems];
}

export function checkAndroidReferences(root: string): string[] {
  return [...checkResources(root), ...checkClasses(root)];
}
