import { execFileSync } from 'node:child_process';
import { loadAdapter } from './loadAdapter';

function loadGetApiUrl(scriptURL: string) {
  return loadAdapter('apiUrl', { SourceCode: { getConstants: () => ({ scriptURL }) } }).getApiUrl;
}

function evaluateWithApiUrl(apiUrl: string, script: string) {
  const env = { ...process.env, CLEARWELL_API_URL: apiUrl };
  return execFileSync(process.execPath, ['--print', script], { env, encoding: 'utf8', stdio: 'pipe' });
}

it('uses the configured address without its trailing slash', () => {
  const getApiUrl = loadGetApiUrl('file:///main.jsbundle');

  expect(getApiUrl({ configuredUrl: 'https://api.example.com/' })).toBe('https://api.example.com');
});

it.each([
  ['an iOS simulator', 'http://localhost:8081/index.bundle?platform=ios', 'http://localhost:8000'],
  ['an Android emulator', 'http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:8000'],
  ['a phone on Wi-Fi', 'http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:8000'],
])('reaches the development server from %s', (_device, scriptUrl, expectedUrl) => {
  expect(loadGetApiUrl(scriptUrl)({})).toBe(expectedUrl);
});

it.each(['', 'http://api.example.com', 'api.example.com'])('refuses a release bundle for "%s"', (apiUrl) => {
  const script = "require('./metro.config').transformer.getTransformOptions([], { dev: false })";

  expect(() => evaluateWithApiUrl(apiUrl, script)).toThrow('needs CLEARWELL_API_URL');
});

it('inlines the address in the entry point', () => {
  const script = "require('@babel/core').transformFileSync('index.js').code";

  expect(evaluateWithApiUrl('https://api.example.com', script)).toContain('https://api.example.com');
});
