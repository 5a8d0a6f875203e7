const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const fontkit = require('fontkit');

const FONTS = path.join(__dirname, '../../../assets/fonts');

/** Loads Yoga outside Jest's module system, which cannot run its ES module. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.layoutTools = {
      Yoga: (await import('yoga-layout')).default,
      openFont: (name) => fontkit.openSync(path.join(FONTS, `${name}.ttf`)),
    };
  }
};
