/**
 * Runs in the page, so it can use nothing outside its own body. Describes every widget text that
 * exceeds its own box or an ancestor's, or that overlaps another text or a chart.
 */
export function findTextFitProblems(widgets: Element[]): string[] {
  const TOLERANCE_PX = 0.75;

  return widgets.flatMap((widget) => {
    const problems: string[] = [];
    const charts = [...widget.querySelectorAll('svg')].map((chart) => ({
      name: 'a chart',
      rect: chart.getBoundingClientRect(),
    }));
    const texts = [...widget.querySelectorAll('[dir]')].map((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const glyphs = range.getBoundingClientRect();
      const line = element.getBoundingClientRect();
      // `top` is the tree's offsetY, which centers the glyphs in their line.
      const lineTop = line.top - (parseFloat(getComputedStyle(element).top) || 0);
      const rect = new DOMRect(glyphs.left, lineTop, glyphs.width, line.height);
      return { name: `"${element.textContent}"`, rect, element };
    });

    for (const [index, { name, rect, element }] of texts.entries()) {
      for (let box = element; box !== widget; box = box.parentElement) {
        const bounds = box.getBoundingClientRect();
        const { paddingLeft, paddingTop } = getComputedStyle(box);
        const overflowX = Math.max(bounds.left - rect.left, rect.right - bounds.right);
        const overflowY = Math.max(bounds.top - rect.top, rect.bottom - bounds.bottom);
        const overflow = Math.max(
          overflowX + parseFloat(paddingLeft),
          box === element ? 0 : overflowY + parseFloat(paddingTop),
        );
        if (overflow > TOLERANCE_PX) problems.push(`${name} is clipped`);
      }
      for (const other of [...texts.slice(index + 1), ...charts]) {
        const overlapX =
          Math.min(rect.right, other.rect.right) - Math.max(rect.left, other.rect.left);
        const overlapY =
          Math.min(rect.bottom, other.rect.bottom) - Math.max(rect.top, other.rect.top);
        if (Math.min(overlapX, overlapY) > TOLERANCE_PX)
          problems.push(`${name} overlaps ${other.name}`);
      }
    }
    const cellName = widget.parentElement.getAttribute('data-testid');
    return [...new Set(problems)].map((problem) => `${cellName}: ${problem}`);
  });
}
