/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** The first letter or digit of up to two words, in any script. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || ([...name][0] ?? '');
}

/** "1 session", "3 sessions". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}
