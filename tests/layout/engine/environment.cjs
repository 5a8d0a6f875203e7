const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const fontkit = require('fontkit');

const FONTS = path.join(__dirname, '../../../assets/fonts');

/** Loads Yoga outside Jest's module system, which cannot run its ES module. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const tools = {
      commits: 0,
      Yoga: (await import('yoga-layout')).default,
      openFont: (name) => fontkit.openSync(path.join(FONTS, `${name}.ttf`)),
    };
    this.global.layoutTools = tools;
    // React tells its developer tools of each commit. Without one, the last layout still stands.
    this.global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      on() {},
      onCommitFiberRoot: () => (tools.commits += 1),
    };
  }
};
