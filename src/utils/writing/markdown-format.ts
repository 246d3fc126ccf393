/** A range of UTF-16 offsets, as a text input reports it. */
export interface TextSelection {
  start: number;
  end: number;
}

interface TextEdit {
  text: string;
  selection: TextSelection;
}

/** Markers around the selection, or a prefix for each selected line. */
export type MarkdownFormat = { before: string; after: string; placeholder: string } | { linePrefix: string };

function toggleMarkers(
  { text, selection }: TextEdit,
  before: string,
  after: string,
  placeholder: string,
): TextEdit {
  // Markdown ignores a marker that has a space on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  const innerText = selectedText.trim() || placeholder;
  const head = text.slice(0, start);
  const tail = text.slice(start + selectedText.trim().length);

  const isFormatted = head.endsWith(before) && tail.startsWith(after);
  const newHead = isFormatted ? head.slice(0, -before.length) : head + before;
  const newTail = isFormatted ? tail.slice(after.length) : after + tail;
  return {
    text: newHead + innerText + newTail,
    selection: { start: newHead.length, end: newHead.length + innerText.length },
  };
}

function toggleLinePrefix({ text, selection }: TextEdit, linePrefix: string): TextEdit {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');

  const isFormatted = lines.every((line) => line.startsWith(linePrefix));
  const block = lines
    .map((line) => (isFormatted ? line.slice(linePrefix.length) : linePrefix + line))
    .join('\n');
  const caret = start + block.length;
  return { text: text.slice(0, start) + block + text.slice(end), selection: { start: caret, end: caret } };
}

/** Adds `format` to the selection, or removes it if it is there, and returns the new text and selection. */
export function toggleMarkdownFormat({ text, selection }: TextEdit, format: MarkdownFormat): TextEdit {
  // The last reported selection can lie beyond a text that has since become shorter.
  const edit = {
    text,
    selection: { start: Math.min(selection.start, text.length), end: Math.min(selection.end, text.length) },
  };
  if ('linePrefix' in format) return toggleLinePrefix(edit, format.linePrefix);
  return toggleMarkers(edit, format.before, format.after, format.placeholder);
}
