import { DOMAINS, Observation } from '../../rules';

export const REMOVED = '[removed]';
/** Also one that release 1.3 cut into, such as "[[removed]]". */
const MARKER = /(?:[[\]]|removed){3,}/;
const BOXES = ['wentWell', 'toImprove', 'actionPlan', ...DOMAINS];

export function rewriteBoxes(
  record: Observation,
  rewrite: (text: string, box: string) => string,
): Observation {
  return JSON.parse(JSON.stringify(record), (key, value: string) =>
    BOXES.includes(key) ? rewrite(value, key) : value,
  ) as Observation;
}

/** Takes from a record the words that another copy has removed. It never adds one. */
export function redactLike(record: Observation, copy: Observation): Observation {
  const texts = new Map(Object.entries({ ...copy, ...copy.domainComments }));
  return rewriteBoxes(record, (text, box) => {
    const other = texts.get(box);
    return typeof other === 'string' && isCutFrom(text.normalize(), other) ? other : text;
  });
}

function isCutFrom(whole: string, cut: string): boolean {
  let position = 0;
  for (const kept of cut.split(MARKER)) {
    const start = whole.indexOf(kept, position);
    if (start < 0) return false;
    position = start + kept.length;
  }
  return cut.includes(REMOVED);
}
