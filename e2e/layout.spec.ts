import { expect } from '@playwright/test';
import { defineFlowTests } from './screens/defineFlowTests';

/** Runs in the page. Returns a description of each visible element that does not fit. */
function findLayoutProblems(): string[] {
  const problems = [];
  const isShown = element => !element.closest('[aria-hidden="true"]');

  for (const element of [...document.querySelectorAll('[dir="auto"]')].filter(isShown)) {
    const style = getComputedStyle(element);
    const isAmount = style.fontVariantNumeric === 'tabular-nums';
    if (isAmount && element.scrollWidth > element.clientWidth) {
      problems.push(`truncated amount: ${element.textContent}`);
    }
    if (!isAmount && parseFloat(style.fontSize) < 12) {
      problems.push(`text below 12 points: ${element.textContent}`);
    }
  }

  const sheet = [...document.querySelectorAll('[role="dialog"]')].find(isShown);
  const mainAction = sheet && [...sheet.querySelectorAll('[role="button"]')].at(-1);
  const hasKeypad = sheet?.querySelector('[aria-label="7"]');
  if (hasKeypad && mainAction.getBoundingClientRect().bottom > window.innerHeight) {
    problems.push(`main action below the window: ${mainAction.ariaLabel}`);
  }
  if (hasKeypad && hasKeypad.getBoundingClientRect().height < 43.5) {
    problems.push('keypad key below 44 points');
  }
  return problems;
}

defineFlowTests({
  variantNames: ['large-text-german'],
  getTitle: flowName => `the ${flowName} flow fits a small phone`,
  async onState(page, stateName) {
    expect.soft(await page.evaluate(findLayoutProblems), stateName).toEqual([]);
  },
});
