import { Profiler } from 'react';
import TestRenderer from 'react-test-renderer';

// Puts a Profiler around whatever a test renders, so that an unchanged tree is not laid out again.

let commits = 0;

export const commitCount = () => commits;

const counted = (tree) => (
  <Profiler id="layout" onRender={() => (commits += 1)}>
    {tree}
  </Profiler>
);

const { create } = TestRenderer;
jest.spyOn(TestRenderer, 'create').mockImplementation((tree, options) => {
  const renderer = create(counted(tree), options);
  const { update } = renderer;
  return Object.assign(renderer, { update: (next) => update(counted(next)) });
});
