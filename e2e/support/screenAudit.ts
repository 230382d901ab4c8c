import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Describes each accessibility or layout fault on the visible screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return [
    ...(await page.evaluate(findSeriousAxeViolations)),
    ...(await page.evaluate(findSmallTouchTargets)),
    ...(await page.evaluate(findOverflowingText)),
  ];
}

// The functions below run in the page.

async function findSeriousAxeViolations() {
  const { violations } = await window.axe.run('#root');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function findSmallTouchTargets() {
  const selector = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider']
    .map((role) => `[role=${role}]`)
    .join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => `Touch target under 44 points: ${control.getAttribute('aria-label')}`);
}

/** Text that is cut off without an ellipsis, or that extends past the screen's edge. */
function findOverflowingText() {
  function isOverflowing(text) {
    const isCut = text.scrollWidth > text.clientWidth + 1;
    const hasEllipsis = getComputedStyle(text).textOverflow === 'ellipsis';
    return (isCut && !hasEllipsis) || isOffScreen(text);
  }
  function isOffScreen(element) {
    for (let parent = element; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return false;
    }
    return element.getBoundingClientRect().right > window.innerWidth + 1;
  }
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter(isOverflowing)
    .map((text) => `Overflowing text: ${text.textContent}`);
}
