export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with the ID ${id}`);
  return element;
}

/** Unchanged text is left alone, so that a selection survives and screen readers stay quiet. */
export function setText(id: string, text: string): void {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
}

/** A string among `children` becomes a text node, never markup. */
export function createElement(tagName: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}
