import { join } from 'node:path';

import { project } from 'xcode';

interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  mainGroup?: string;
  fileRef?: string;
  shellScript?: string;
  buildSettings?: object;
  children?: { value: string }[];
  files?: { value: string }[];
  buildPhases?: { value: string }[];
}

interface XcodeProject {
  /** The files that the target compiles or copies, relative to the project's parent directory. */
  builtPaths: string[];
  releaseSettingNames: string[];
  shellScripts: string[];
}

export function readXcodeProject(pbxprojPath: string): XcodeProject {
  const sections = project(pbxprojPath).parseSync().hash.project.objects;
  const objects: Record<string, XcodeObject> = Object.assign({}, ...Object.values(sections));
  const findObject = (isa: string) => Object.values(objects).find((object) => object.isa === isa);

  function getObject(id = ''): XcodeObject {
    const object = objects[id];
    if (object === undefined) {
      throw new Error(`${pbxprojPath} refers to the undefined object "${id}"`);
    }
    return object;
  }

  // A path is relative to the enclosing group. A localised file is a group of its translations.
  const pathsById = new Map<string | undefined, string[]>();
  function collectPaths(id: string | undefined, parentPath: string): string[] {
    const { path = '', children } = getObject(id);
    const ownPath = join(parentPath, path.replaceAll('"', ''));
    const paths = children?.flatMap(({ value }) => collectPaths(value, ownPath)) ?? [ownPath];
    pathsById.set(id, paths);
    return paths;
  }
  collectPaths(findObject('PBXProject')?.mainGroup, '');

  const phases = (findObject('PBXNativeTarget')?.buildPhases ?? []).map(({ value }) =>
    getObject(value),
  );
  return {
    builtPaths: phases
      .filter(({ isa }) => isa === 'PBXSourcesBuildPhase' || isa === 'PBXResourcesBuildPhase')
      .flatMap(({ files = [] }) => files)
      .flatMap(({ value }) => pathsById.get(getObject(value).fileRef) ?? []),
    releaseSettingNames: Object.values(objects)
      .filter(({ name }) => name === 'Release')
      .flatMap(({ buildSettings = {} }) => Object.keys(buildSettings)),
    shellScripts: phases.flatMap(({ shellScript }) => shellScript ?? []),
  };
}
