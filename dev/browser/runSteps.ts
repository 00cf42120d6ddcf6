import type { Step } from '../scenarios/scenario';

const POLL_INTERVAL_MS = 50;
const FIND_TIMEOUT_MS = 10_000;

function waitMs(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function findControl(label: string): Promise<HTMLElement> {
  for (let elapsedMs = 0; elapsedMs < FIND_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const controls = [...document.querySelectorAll<HTMLElement>('[aria-label]')].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
    const control =
      controls.findLast((element) => element.ariaLabel === label) ??
      controls.find((element) => element.ariaLabel?.startsWith(label));
    if (control) return control;
    await waitMs(POLL_INTERVAL_MS);
  }
  throw new Error(`No control has label "${label}" after ${FIND_TIMEOUT_MS} ms`);
}

async function runStep(step: Step) {
  if ('waitMs' in step) return waitMs(step.waitMs);
  if ('press' in step) return (await findControl(step.press)).click();
  if ('submit' in step) {
    return (await findControl(step.submit)).dispatchEvent(
      new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
    );
  }
  if ('fill' in step) {
    const input = await findControl(step.fill);
    // React ignores an input event unless the value was set through the prototype's setter.
    Reflect.set(HTMLInputElement.prototype, 'value', step.text, input);
    return input.dispatchEvent(new Event('input', { bubbles: true }));
  }
  const overlay = await findControl('The moon’s path');
  const distance = step.dragArOverlayBy;
  for (const [type, offset] of [
    ['down', 0],
    ['move', 12],
    ['move', 12 + distance],
    ['up', 12 + distance],
  ] as const) {
    const init = {
      bubbles: true,
      pointerId: 1,
      pointerType: 'mouse',
      buttons: 1,
      clientX: 100 + offset,
      clientY: 250,
    };
    overlay.dispatchEvent(new PointerEvent(`pointer${type}`, init));
  }
}

/** Performs `steps` on the page, then marks the document for the screenshot script. */
export async function runSteps(steps: Step[]) {
  for (const step of steps) {
    await runStep(step);
    await waitMs(POLL_INTERVAL_MS);
  }
  document.body.dataset.stepsDone = 'true';
}
