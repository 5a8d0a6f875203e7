/** Runs in the page. Lists small targets, and text that is cut off, overlaps or splits a word. */
export function findLayoutFaults() {
  const TARGETS = 'button, input, select, textarea, [role=tab], [role=radio], [role=checkbox]';
  const root = document.querySelector('[aria-modal]') ?? document.getElementById('root');
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const faults = [];

  for (const target of root.querySelectorAll(TARGETS)) {
    const { width, height } = target.getBoundingClientRect();
    if (!target.checkVisibility({ visibilityProperty: true })) continue;
    const name = target.dataset.testid ?? target.textContent;
    if (Math.min(width, height) < 47.9) faults.push(`small target: ${name}`);
    if (target.inputMode === 'decimal' && target.scrollWidth > target.clientWidth) {
      faults.push(`cut-off number: ${name}`);
    }
  }

  /** The part of a word's box that no ancestor hides. Scrolling may hide it; nothing else may. */
  function visibleBox(element, { left, right, top, bottom }, word) {
    let scrolls = false;
    let scrollsSideways = false;
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowY === 'visible') continue;
      const edge = parent.getBoundingClientRect();
      scrolls ||= overflowY !== 'hidden';
      scrollsSideways ||= overflowX === 'auto' && overflowY === 'hidden';
      const beyondSides = left < edge.left - 1 || right > edge.right + 1;
      const beyondEnds = top < edge.top - 1 || bottom > edge.bottom + 1;
      if ((beyondSides && !scrollsSideways) || (beyondEnds && !scrolls))
        faults.push(`cut off: ${word}`);
      [top, bottom] = [Math.max(top, edge.top), Math.min(bottom, edge.bottom)];
    }
    return { left, right, top, bottom, word };
  }

  const boxes = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!isShown(node.parentElement) || node.parentElement.closest('textarea')) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\w.,]+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()];
      if (rects.length > 1) faults.push(`split: ${word}`);
      boxes.push(...rects.map((rect) => visibleBox(node.parentElement, rect, word)));
    }
  }

  boxes.forEach((a, i) => {
    for (const b of boxes.slice(i + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (across > 2 && down > 3) faults.push(`overlap: ${a.word} and ${b.word}`);
    }
  });
  return [...new Set(faults)];
}
