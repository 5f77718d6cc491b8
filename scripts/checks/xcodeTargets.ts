import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './projectFiles';

/** The fields that the checks read, from every kind of object in the project file. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, string>;
}

export interface XcodeTarget {
  name: string;
  /** The sources, resources and embedded products. Paths are relative to the project root. */
  filePaths: string[];
  /** The build settings of each configuration. */
  configurations: Record<string, string>[];
}

export const XCODE_PROJECT_PATH = 'ios/Epigraph.xcodeproj/project.pbxproj';

/** Throws when the project file refers to an object that it does not define. */
export function readXcodeTargets(root: string): XcodeTarget[] {
  const project = parse(readText(root, XCODE_PROJECT_PATH));
  const objects = project.objects as unknown as Record<string, ProjectObject>;

  function getObject(objectId: string | undefined): ProjectObject {
    const object = objects[objectId ?? ''];
    if (!object) {
      throw new Error(
        `${XCODE_PROJECT_PATH}: object ${objectId} is not defined`,
      );
    }
    return object;
  }

  function resolvePath(objectId: string | undefined): string {
    const { path: ownPath = '', sourceTree } = getObject(objectId);
    if (sourceTree !== '<group>') {
      return `$(${sourceTree})/${ownPath}`;
    }
    const parentId = Object.keys(objects).find(id =>
      getObject(id).children?.includes(objectId ?? ''),
    );
    return path.posix.join(parentId ? resolvePath(parentId) : 'ios', ownPath);
  }

  return Object.values(objects)
    .filter(object => object.isa === 'PBXNativeTarget')
    .map(({ name = '', buildPhases = [], buildConfigurationList }) => ({
      name,
      filePaths: buildPhases
        .flatMap(phaseId => getObject(phaseId).files ?? [])
        .map(buildFileId => resolvePath(getObject(buildFileId).fileRef)),
      configurations: (
        getObject(buildConfigurationList).buildConfigurations ?? []
      ).map(configurationId => getObject(configurationId).buildSettings ?? {}),
    }));
}
