/** Runs in the page. Lists small targets, and text that is cut off, overlaps or breaks badly. */
export function findLayoutFaults() {
  const TARGETS = 'button, input, select, textarea, [role=tab], [role=radio], [role=checkbox]';
  const WITH_UNIT = /\d\s(%|kg|g|ml|L|lb|oz|fl|gal|mm|µm|mil|m²|ft²)(?![a-z])/g;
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
    const rectsOf = ({ 0: text, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      return [...range.getClientRects()];
    };
    for (const match of node.data.matchAll(WITH_UNIT)) {
      const rects = rectsOf(match);
      if (rects.at(-1)?.top > rects[0]?.top) faults.push(`parted from its unit: ${node.data}`);
    }
    for (const match of node.data.matchAll(/[\w.,]+/g)) {
      const [word, rects] = [match[0], rectsOf(match)];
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
