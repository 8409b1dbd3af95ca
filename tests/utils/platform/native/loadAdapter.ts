/**
 * Loads an adapter with its library's real JavaScript, on top of fakes of the library's native modules.
 * The fakes answer as the installed Objective-C, Java and Kotlin sources do.
 */
export function loadAdapter(name: string, nativeModules: object, os: 'ios' | 'android' = 'ios') {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = os;
  Object.assign(NativeModules, nativeModules);
  return require(`../../../../src/utils/platform/native/${name}`);
}

/** Emits an event as a native module does, to the adapter that was loaded last. */
export function emitNativeEvent(name: string, payload: unknown) {
  require('react-native').DeviceEventEmitter.emit(name, payload);
}

export function createNativeError(code: string, message: string, extra = {}) {
  return Object.assign(new Error(message), { code, ...extra });
}

export function createInstallationDatabase() {
  const entries = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => entries.get(key) ?? null),
    setItem: async (key: string, value: string) => void entries.set(key, value),
  };
}

export function createFileSystem() {
  const files = new Map<string, Buffer>();
  const module = {
    getConstants: () => ({ CachesDirectoryPath: '/cache' }),
    mkdir: async () => undefined,
    writeFile: async (path: string, base64: string) => void files.set(path, Buffer.from(base64, 'base64')),
    readFile: jest.fn(async (path: string) => files.get(path)!.toString('base64')),
    stat: async (path: string) => ({ size: files.get(path)!.length }),
    unlink: async (path: string) => void files.delete(path),
    async moveFile(source: string, destination: string) {
      files.set(destination, files.get(source)!);
      files.delete(source);
    },
  };
  const readUri = (uri: string) => files.get(decodeURIComponent(new URL(uri).pathname))?.toString();
  return { files, module, readUri };
}
