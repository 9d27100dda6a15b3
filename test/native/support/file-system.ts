import { File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that ships with expo-file-system. */
export function resetFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function createCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}
