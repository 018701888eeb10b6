/* Colours, radii and sizes are custom properties that the app sets from its theme. */
@import './embeds.css';

* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
}

html {
  color-scheme: var(--scheme);
  background: var(--page);
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

body {
  margin: 0;
  color: var(--text);
  caret-color: var(--caret);
  font:
    var(--font-size) / var(--leading) note,
    note-rtl,
    system-ui,
    sans-serif;
}

[dir='auto']:dir(rtl) {
  font-family: note-rtl, note, system-ui, sans-serif;
}

::selection {
  background: var(--selection);
}

/* The page scrolls, not the WebView, which iOS would move about under the keyboard. */
#page {
  position: fixed;
  inset: 0;
  padding: clamp(14px, 3.5vw, 32px) max(14px, (100% - 680px) / 2) 96px;
  overflow: hidden auto;
  scrollbar-color: var(--scrollbar) transparent;
  scrollbar-width: thin;
  cursor: text;
}

.tiptap {
  outline: none;
}

p,
ul,
ol {
  margin: 0 0 0.45em;
  padding: 0;
}

:is(h1, h2, h3, h4, h5, h6) {
  margin: 0.8em 0 0.3em;
  color: var(--heading);
  font-size: 1.05em;
  line-height: calc(var(--leading) * 0.85);
}

.tiptap h1 {
  font-size: 1.5em;
}

.tiptap h2 {
  font-size: 1.22em;
}

.tiptap > :first-child {
  margin-top: 0;
}

li {
  margin-inline-start: 1.6em;
}

li p {
  margin-bottom: 0.2em;
}

li::marker {
  color: var(--checkbox);
}

/* An empty line runs the way of the interface, and a list item the way of its first line. */
[dir='auto']:has(> .ProseMirror-trailingBreak:only-child) {
  direction: inherit;
}

li:has(> p:first-child:dir(rtl), > div > p:first-child:dir(rtl)) {
  direction: rtl;
}

li:has(> p:first-child:dir(ltr), > div > p:first-child:dir(ltr)):not(
    :has(> p > .ProseMirror-trailingBreak:only-child, > div > p > .ProseMirror-trailingBreak:only-child)
  ) {
  direction: ltr;
}

p.is-editor-empty:only-child::before {
  content: var(--placeholder);
  position: absolute;
  color: var(--soft);
  pointer-events: none;
}

/* Checklists: each line is as tall as its 44 px target. */
[data-type='taskList'] {
  list-style: none;
}

li[data-checked] {
  display: flex;
  margin-inline-start: -10px;
}

li[data-checked] > div {
  flex: 1;
  min-width: 0;
}

li[data-checked] > div > p {
  margin: 0;
  padding-block: max(0px, (44px - 1em * var(--leading)) / 2);
}

li[data-checked='true'] > div > p {
  color: var(--done);
  text-decoration: line-through;
}

li[data-checked] > label {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: max(44px, 1em * var(--leading));
  cursor: pointer;
  user-select: none;
}

input[type='checkbox'] {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  margin: 0;
  border: 2px solid var(--checkbox);
  border-radius: min(8px, var(--radius));
  appearance: none;
  cursor: inherit;
}

input:checked {
  background: var(--checkbox);
}

input:checked::after {
  content: '';
  width: 13px;
  height: 13px;
  background: var(--tick);
  clip-path: polygon(0 55%, 14% 41%, 36% 63%, 86% 8%, 100% 22%, 36% 92%);
}

:is(input, button):focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

#page .ProseMirror-gapcursor::after {
  border-color: var(--caret);
}
