import { fileURLToPath } from 'node:url';

import { createDeviceNetworkPlugin } from './deviceNetwork.mjs';

export const LOOPBACK_HOST = '127.0.0.1';

const EXTENSIONS = ['.web.js', '.web.jsx', '.mjs', '.js', '.jsx', '.json'];
// Some React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

/** Compiles the preview, for Vite's dev server or for a production build. */
export function createCompilerConfig({ isDevelopment }) {
  return {
    configFile: false,
    root: resolvePath('../preview'),
    cacheDir: resolvePath('../../node_modules/.vite'),
    define: { __DEV__: isDevelopment, global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    build: {
      rolldownOptions: {
        input: [resolvePath('../preview/index.html'), resolvePath('../preview/closed.html')],
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}

/** Serves the preview on `port` and proxies to the Go dev server. */
export function createServerConfig({ port, apiUrl, controlUrl }) {
  const address = { host: LOOPBACK_HOST, port, strictPort: true };
  const proxy = {
    '/control/': { target: controlUrl, rewrite: path => path.replace('/control', '') },
  };
  return {
    plugins: [createDeviceNetworkPlugin(apiUrl)],
    server: { ...address, proxy, fs: { allow: [resolvePath('../..')] } },
    preview: address,
  };
}
