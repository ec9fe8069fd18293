import type { JobCard } from '../moves';
import { createDragController } from './controller';

const ON_CARD = { x: 50, y: 25 };
const BESIDE_CARD = { x: 50, y: 75 };

function createControllerWithCard() {
  const controller = createDragController();
  const measure = () => ({ x: 0, y: 0, width: 100, height: 50 });
  controller.sources.add({ id: 'card', value: {} as JobCard, measure, viewport: null });
  return controller;
}

test('a touch on a card is claimed', () => {
  expect(createControllerWithCard().claimsTouch(ON_CARD)).toBe(true);
});

test('a touch beside the cards is left to buttons and scrolling', () => {
  expect(createControllerWithCard().claimsTouch(BESIDE_CARD)).toBe(false);
});

test('a second touch during a drag is claimed', () => {
  const controller = createControllerWithCard();

  controller.lift(ON_CARD);

  expect(controller.claimsTouch(BESIDE_CARD)).toBe(true);
});
