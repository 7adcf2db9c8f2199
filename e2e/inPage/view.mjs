import { shown } from './layout.mjs';

/** Enough to tell one screen, dialog, question or chosen slice from another. */
export function describeView() {
  return [
    ...shown('h1, h2')
      .map(({ textContent }) => textContent)
      .slice(0, 1),
    ...shown('[data-testid^="question-"], [aria-pressed="true"]').map(
      ({ dataset }) => dataset.testid,
    ),
  ].join(', ');
}

export function middlesOfControls() {
  return shown('button, [data-testid="pie"]')
    .map((control) => control.getBoundingClientRect())
    .map(({ x, y, width, height }) => [x + width / 2, y + height * 0.6])
    .filter(([, y]) => y < innerHeight);
}
