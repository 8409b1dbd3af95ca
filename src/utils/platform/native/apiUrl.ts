import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

interface BuildSettings {
  configuredUrl: string | undefined;
  debugPort: string | undefined;
}

/**
 * Returns `configuredUrl`, which a release bundle always has. Without it, a debug build uses the computer
 * that serves its bundle, whose address differs between a simulator, an emulator and a phone.
 */
export function getApiUrl({ configuredUrl, debugPort = '8000' }: BuildSettings): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  const host = /^https?:\/\/([^/:]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${debugPort}`;
}
