// eslint-disable-next-line import/no-extraneous-dependencies -- it is a part of Jest
const { default: Sequencer } = require('@jest/test-sequencer');

const isLayout = ({ path }) => /tests.layout/.test(path);

/** The layout tests are small files that take longest. Left to the end, they would run alone. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isLayout(b) - isLayout(a));
  }
};
