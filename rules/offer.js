import { formatCount, formatList } from './wording';

const LEVEL_NAMES = { 1: 'warm-up', 2: 'typical', 3: 'stretch' };

function levelsOf(questions) {
  return Object.entries(LEVEL_NAMES).flatMap(([level, name]) => {
    const count = questions.filter((question) => question.level === Number(level)).length;
    return count > 0 ? [`${count} ${name}`] : [];
  });
}

/** What Unlock says about the `questions` for sale. Every figure is counted from them. */
export function describeOffer(questions, topicCount) {
  const isAllExplained = questions.every((question) => question.explanation);
  const wordCount = new Set(questions.flatMap((question) => question.words)).size;
  return {
    headline:
      formatCount(questions.length, 'more question') +
      (isAllExplained ? ',\nevery one explained' : ''),
    details: [
      `11+ style: ${formatList(levelsOf(questions))}.`,
      `They explain ${wordCount.toLocaleString('en-GB')} words.`,
      `Mock tests then draw on all ${topicCount} topics.`,
      'Pay once. No adverts. Works offline.',
    ],
  };
}
