declare module 'xcode' {
  /** The objects of `project.pbxproj`, by `isa` and then by identifier. */
  export function project(path: string): {
    parseSync(): {
      hash: { project: { objects: Record<string, Record<string, object | string>> } };
    };
  };
}
