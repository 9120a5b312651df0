// These run inside the page, so each must stand alone.

export function findSmallTargets(minimum) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'option', 'slider'];
  const controls = `button, a[href], input, textarea, select, ${roles.map((role) => `[role=${role}]`)}`;
  return [...document.querySelectorAll(controls)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], [inert]'))
    .filter((control) => getComputedStyle(control).display !== 'inline') // a link within a sentence
    .map((control) => ({ control, box: control.getBoundingClientRect() }))
    .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < minimum)
    .map(({ control, box }) => {
      const name = control.getAttribute('aria-label') ?? control.textContent;
      return `${name}: ${Math.round(box.width)}x${Math.round(box.height)}`;
    });
}

/**
 * Text and fields that reach past the screen or a clipping box, with no way to scroll to them.
 * Text that is shortened on purpose, with an ellipsis, does not count.
 */
export function findCutOff() {
  const SLACK = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];
  const screen = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };

  const isCutOff = (box, holder, { overflow, start, end }) => {
    const exceeds = (frame) => box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;
    for (let parent = holder; parent !== document.body; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none') {
        box = parent.getBoundingClientRect();
      } else if (['auto', 'scroll'].includes(style[overflow])) {
        box = parent.getBoundingClientRect();
      } else if (style[overflow] !== 'visible' && exceeds(parent.getBoundingClientRect())) {
        return true;
      }
    }
    return exceeds(screen);
  };

  const pieces = [...document.querySelectorAll('input, textarea')].map((field) => ({
    name: field.getAttribute('aria-label'),
    box: field.getBoundingClientRect(),
    holder: field.parentElement,
  }));
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const range = new Range();
    range.selectNodeContents(texts.currentNode);
    const { data, parentElement } = texts.currentNode;
    if (data.trim()) pieces.push({ name: data, box: range.getBoundingClientRect(), holder: parentElement });
  }
  return pieces
    .filter(({ box, holder }) => box.width > 0 && !holder.closest('[aria-hidden=true], [inert]'))
    .filter(({ box, holder }) => AXES.some((axis) => isCutOff(box, holder, axis)))
    .map(({ name }) => name);
}
