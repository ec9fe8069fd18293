/** Finds the faults of a screen that a program can see. */
import AxeBuilder from '@axe-core/playwright';
import { test } from '@playwright/test';

import { TOUCH_TARGET } from '@/constants/tokens';

import type { Device } from './device';

/** Colours and roles do not depend on the size or the language, and axe is slow. */
const AXE_PROJECTS = ['screenshots-phone', 'screenshots-tablet-portrait-dark-french'];

async function listAxeViolations({ page }: Device) {
  if (!AXE_PROJECTS.includes(test.info().project.name)) return [];
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include('#app-frame')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 160)}`));
}

/** Runs in the page. */
function listLayoutFaults(frame: Element, minTargetSize: number) {
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';
  // A translation key, an enum value, an id, an ISO date or a missing value.
  const RAW_VALUE =
    /^[a-z]+(\.[a-z_]+){2,}$|^[a-z]+_[a-z]+$|[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\dT|\b(undefined|null|NaN)\b|\{\{/;

  function listVisibleElements(selector: string) {
    return [...frame.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  const faults: string[] = [];
  for (const control of listVisibleElements(CONTROLS)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    const name = control.ariaLabel ?? control.innerText;
    if (Math.min(width, height) < minTargetSize) faults.push(`${width}×${height} target: ${name}`);
  }
  for (const element of listVisibleElements('[dir=auto]:not(input, textarea)')) {
    const text = element.innerText;
    if (RAW_VALUE.test(element.textContent)) faults.push(`raw value: ${text}`);
    const isOffScreen = element.getBoundingClientRect().right > frame.getBoundingClientRect().right;
    if (isOffScreen && !isInHorizontalScroller(element)) faults.push(`off screen: ${text}`);
  }
  return faults;
}

export async function listScreenFaults(device: Device) {
  const faults = [
    ...(await listAxeViolations(device)),
    ...(await device.app.evaluate(listLayoutFaults, TOUCH_TARGET)),
  ];
  return [...new Set(faults)];
}
