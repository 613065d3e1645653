const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's test environment with real Skia pixels. */
module.exports = class SkiaEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
    // CanvasKit checks arrays with instanceof, and silently misreads those of another realm.
    Object.assign(this.global, { Float32Array, Uint32Array });
    // It refuses a gradient's list of colours for the same reason.
    const { Shader } = this.global.CanvasKit;
    const { MakeLinearGradient } = Shader;
    Shader.MakeLinearGradient = (from, to, colors, ...rest) =>
      MakeLinearGradient(from, to, [...colors], ...rest);
  }
};
