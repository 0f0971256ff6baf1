// The package has typings for its module factory, but none for the entry point that calls it.
declare module 'libheif-js/wasm-bundle.js' {
  import type { MainModule } from 'libheif-js/libheif-wasm/libheif.js';

  const libheif: MainModule;
  export default libheif;
}
