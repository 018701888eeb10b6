import type { Page } from '@playwright/test';
import axe, { type RunOptions } from 'axe-core';

/** The rules whose outcome can change with the theme. The rest look at structure, which no theme touches. */
const VISUAL_RULES = ['color-contrast', 'link-in-text-block', 'scrollable-region-focusable'];
/** An embedded editor is not a page of its own. */
const PAGE_RULES = ['region', 'landmark-one-main', 'page-has-heading-one', 'document-title', 'bypass'];

export async function axeViolations(page: Page, scope: 'all' | 'visual') {
  const violations: string[] = [];
  for (const frame of page.frames()) {
    const skipped = frame === page.mainFrame() ? [] : PAGE_RULES;
    const options: RunOptions = {
      iframes: false,
      resultTypes: ['violations'],
      ...(scope === 'visual'
        ? { runOnly: VISUAL_RULES }
        : { rules: Object.fromEntries(skipped.map((rule) => [rule, { enabled: false }])) }),
    };
    if (!(await frame.evaluate('"axe" in window'))) await frame.evaluate(axe.source);
    const found: string[] = await frame.evaluate(`
      axe.run(document, ${JSON.stringify(options)}).then(({ violations }) => violations.map(({ id, nodes }) =>
        id + ' (' + nodes.length + '): ' + nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140) + ' ' + nodes[0].failureSummary.replace(/\\s+/g, ' ').slice(0, 220)))`);
    violations.push(...found);
  }
  return violations;
}

/** Runs in the page: controls too small for a thumb. The cells of a grid are sized by their content. */
export function smallTargets(): string[] {
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input:not([type=file]), [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=menuitem]',
  );
  return [...controls]
    .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true], [role=grid]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => `"${control.ariaLabel ?? control.textContent}" is ${control.offsetWidth} by ${control.offsetHeight}`)
    .slice(0, 5);
}
