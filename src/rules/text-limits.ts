export interface TextLimit {
  readonly min: number;
  readonly max: number;
}

export const FEEDBACK_LIMIT: TextLimit = { min: 20, max: 2000 };
export const COMMENT_LIMIT: TextLimit = { min: 0, max: 2000 };
export const PLAN_LIMIT: TextLimit = { min: 20, max: 1000 };

/** Counts code points, so that a character outside the basic plane is one and not two. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function lengthFault(text: string, { min, max }: TextLimit): string | null {
  const length = textLength(text);
  if (length < min) return `Write at least ${min} characters`;
  if (length > max) return `Shorten this to ${max} characters`;
  return null;
}
