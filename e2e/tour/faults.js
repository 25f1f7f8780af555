// What can be wrong with a screen, each as one line of text.
import axe from "axe-core";

/** Runs in the page. `keyPattern` matches a translation key. */
function layoutFaults(keyPattern) {
  const RAW = /\{\{|\b(undefined|null|NaN|Invalid Date)\b|\[object |Error\b/;
  const TARGETS = "button link radio checkbox switch slider".split(" ");
  /** A word of a script that puts spaces between words. Addresses and file names may break. */
  const WORD = /(?<![\w@./])[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}]+(?![\w@])/gu;
  const faults = [];
  const isShown = (element) => element.checkVisibility({ visibilityProperty: true });

  function rangeOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  /** Whether something around the text hides part of it, where scrolling cannot bring that back. */
  function isClipped(node, overflow, from, to) {
    const text = rangeOf(node).getBoundingClientRect();
    // A font's box is taller than its letters, and a line may end in a space.
    const slack = parseFloat(getComputedStyle(node.parentElement).fontSize) * 0.3;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const rule = getComputedStyle(box)[overflow];
      if (rule === "auto") return false;
      const edges = box.getBoundingClientRect();
      const isOutside = text[from] < edges[from] - slack || text[to] > edges[to] + slack;
      if (rule !== "visible" && isOutside) return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.data;
    if (!/[\p{L}\p{N}]/u.test(text) || !isShown(node.parentElement)) continue;
    if (RAW.test(text) || keyPattern.test(text)) faults.push(`raw text: ${text}`);
    if (
      isClipped(node, "overflowX", "left", "right") ||
      isClipped(node, "overflowY", "top", "bottom")
    ) {
      faults.push(`cut off: ${text}`);
    }
    for (const { 0: word, index } of text.matchAll(WORD)) {
      const lines = [...rangeOf(node, index, index + word.length).getClientRects()];
      if (lines.at(-1)?.top > lines[0]?.top + 4) faults.push(`broken word: ${word}`);
    }
  }

  const selector = ["input", ...TARGETS.map((role) => `[role=${role}]`)].join();
  for (const target of [...document.querySelectorAll(selector)].filter(isShown)) {
    const { offsetWidth, offsetHeight, ariaLabel, textContent } = target;
    if (Math.min(offsetWidth, offsetHeight) < 44) {
      faults.push(`small target, ${offsetWidth} × ${offsetHeight}: ${ariaLabel ?? textContent}`);
    }
  }
  return faults;
}

async function accessFaults() {
  const { violations } = await globalThis.axe.run({ resultTypes: ["violations"], preload: false });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${failureSummary} ${html}`.replace(/\s+/g, " "),
      ),
    );
}

/** The faults of what is on screen now. `sections` are the first parts of the translation keys. */
export async function faultsOf(page, sections) {
  if (!(await page.evaluate(() => "axe" in globalThis))) await page.evaluate(axe.source);
  const keyPattern = new RegExp(`\\b(${sections.join("|")})\\.[a-z]`);
  return [
    ...new Set(await page.evaluate(layoutFaults, keyPattern)),
    ...(await page.evaluate(accessFaults)),
  ];
}
