import { byId, hiddenHeight, layoutFaults, nameOf, scrollerOf, shown } from './layout.mjs';
import { skipTime } from './time.mjs';

const LEAST_SIZE = { prompt: 20, option: 18 };

const button = (name) => shown('button').find((each) => nameOf(each) === `"${name}"`);
const shownId = () => shown('[data-testid^="question-"]')[0]?.dataset.testid.slice(9);

function outOfView(parts) {
  return Object.entries(parts)
    .map(([name, element]) => [name, hiddenHeight(element)])
    .filter(([, hidden]) => hidden > 0)
    .map(([name, hidden]) => `${hidden} px of ${name} out of view`);
}

function tooSmall(kind, selector) {
  const sizes = shown(selector).map((text) => parseFloat(getComputedStyle(text).fontSize));
  const isLargeEnough = sizes.length > 0 && Math.min(...sizes) >= LEAST_SIZE[kind];
  return isLargeEnough ? [] : [`the ${kind} is set at ${sizes} px`];
}

function quizFaults({ options }) {
  const { scrollHeight, clientHeight } = scrollerOf(byId('prompt'));
  const scrolled = scrollHeight - clientHeight;
  return [
    ...(scrolled > 0 ? [`scrolls by ${scrolled} px`] : []),
    ...outOfView({
      'the question': byId('prompt'),
      ...Object.fromEntries(options.map((_, i) => [`option ${i}`, byId(`option-${i}`)])),
      Skip: button('Skip'),
    }),
    ...tooSmall('prompt', '[data-testid="prompt"] :is(h2[dir], h2 [dir])'),
    ...tooSmall('option', '[data-testid^="option-"] [dir]'),
  ];
}

/** What must be in view without scrolling, by the names that `checkTopic` takes. */
const CHECKS = {
  'whole quiz': { screen: 'Quiz', faults: quizFaults },
  'right answer': {
    screen: 'Review',
    faults: ({ correctIndex }) => outOfView({ 'the answer': byId(`option-${correctIndex}`) }),
  },
  'her answer and Why': {
    screen: 'Review',
    faults: (_, chosen) =>
      outOfView({ 'her answer': byId(`option-${chosen}`), Why: byId('explanation') }),
  },
};

async function tapAfter(ms, control) {
  skipTime(ms);
  control.click();
  await scheduler.yield();
}

/** Skips through the open test, which holds `questions`, and returns the faults. */
export async function checkQuiz({ questions, mayScrollIds, guardMs }) {
  const faults = [];
  for (const question of questions) {
    if (shownId() !== question.id) throw new Error(`${shownId()} is shown, not ${question.id}`);
    const found = [
      ...layoutFaults(),
      ...(mayScrollIds.includes(question.id) ? [] : quizFaults(question)),
    ];
    faults.push(...found.map((fault) => `${question.id}: ${fault}`));
    await tapAfter(guardMs, button('Skip'));
  }
  return faults;
}

/**
 * Plays the topic that is open, all of it, and pages through its Review, once for each of `offsets`
 * (how far the option chosen is from the right one). Returns the faults and the pages seen.
 */
export async function checkTopic({ questions, offsets, inView, hasLargestText, guardMs }) {
  const faults = new Set();
  const seen = new Set();

  const tap = (control) => tapAfter(guardMs, control);

  async function open(control, testId) {
    await new Promise(requestAnimationFrame);
    await tap(control);
    do await new Promise(requestAnimationFrame);
    while (!byId(testId));
  }

  function look(screen, offset, isChecked = true) {
    const question = questions.find(({ id }) => id === shownId());
    const chosen = (question.correctIndex + offset) % question.options.length;
    if (!isChecked) return chosen;
    const checks = inView.map((name) => CHECKS[name]).filter((each) => each.screen === screen);
    [
      ...layoutFaults(hasLargestText),
      ...checks.flatMap((each) => each.faults(question, chosen)),
    ].forEach((fault) => faults.add(`${screen}, ${question.keyWord}: ${fault}`));
    seen.add(`${screen} ${question.id} ${chosen}`);
    return chosen;
  }

  for (const offset of offsets) {
    await open(byId('filter-all'), 'count-all');
    await open(byId('count-all'), 'count-all');
    await open(button('Start'), 'option-0');
    for (let left = questions.length; left > 0; left -= 1)
      await tap(byId(`option-${look('Quiz', offset, offset === offsets[0])}`));
    await open(button('Review all'), 'lesson');
    for (let left = questions.length; left > 0; left -= 1) {
      look('Review', offset);
      await tap(button('Next') ?? button('Finish'));
    }
    await open(button('Done'), 'pie');
  }
  return { faults: [...faults], pages: seen.size };
}
