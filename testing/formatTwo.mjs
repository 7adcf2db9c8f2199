const FIELDS_BEFORE_STARS = 8;

/** Today's stored values as format 2 kept them. It differs only in having no stars in `progress`. */
export function asFormatTwo(stored) {
  if (!stored.progress) return stored;
  const progress = JSON.parse(stored.progress);
  const questions = progress.questions.map((row) => row.slice(0, FIELDS_BEFORE_STARS));
  return { ...stored, progress: JSON.stringify({ ...progress, v: 2, questions }) };
}
