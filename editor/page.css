/* The app sets the variables from its theme. */

* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: 100%;
}

body {
  background: var(--surface);
  color: var(--text);
  font-family: Poppins, system-ui, sans-serif;
  /* iOS zooms in on editable text under 16px. */
  font-size: max(16px, 16px * var(--fontScale, 1));
  line-height: 1.6;
}

#page {
  position: relative;
  height: 100%;
  overflow: hidden auto;
  overscroll-behavior: contain;
}

.empty #page::before {
  content: attr(data-placeholder);
  position: absolute;
  padding: 16px 18px;
  color: var(--textMuted);
  pointer-events: none;
}

.tiptap {
  min-height: 100%;
  padding: 16px 18px 48px;
  outline: none;
  caret-color: var(--accent);
  overflow-wrap: anywhere;
}

/* Each paragraph takes its direction from its own text. */
p,
h1,
h2,
h3 {
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

p,
ul,
ol,
blockquote,
figure {
  margin: 0 0 0.5em;
}

h1,
h2,
h3 {
  margin: 0.9em 0 0.25em;
  line-height: 1.35;
}

h1,
h2,
h3,
strong {
  font-weight: 600;
}

h1 {
  font-size: 1.55em;
}

h2 {
  font-size: 1.25em;
}

h3 {
  font-size: 1.05em;
}

.tiptap > :first-child {
  margin-top: 0;
}

mark {
  border-radius: 3px;
  background: var(--highlight);
  color: inherit;
}

blockquote {
  padding-left: 0.9em;
  border-left: 3px solid var(--accent);
  color: var(--textMuted);
}

ul,
ol {
  padding-left: 1.5em;
}

li p,
li ul,
li ol {
  margin-bottom: 0.2em;
}

li::marker {
  color: var(--accent);
  font-weight: 600;
}

[data-type='taskList'] {
  padding-left: 0;
  list-style: none;
}

[data-type='taskList'] > li {
  display: flex;
}

[data-type='taskList'] > li > label {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75em;
  height: 2.75em;
  margin-left: -0.7em;
  user-select: none;
}

[data-type='taskList'] > li > div {
  flex: 1;
  min-width: 0;
  padding-top: 0.58em;
}

[data-checked='true'] > div > p {
  color: var(--textMuted);
  text-decoration: line-through;
}

input {
  width: 1.3em;
  height: 1.3em;
  margin: 0;
  font-size: inherit;
  accent-color: var(--accent);
  color-scheme: var(--colorScheme);
}

.chip {
  display: inline-block;
  max-width: 100%;
  margin: 1px 0;
  padding: 0 0.65em;
  border-radius: 0.9em;
  background: var(--accentSoft);
  color: var(--accent);
  font-size: 0.875em;
  font-weight: 600;
  line-height: 1.7;
  cursor: pointer;
}

.chip.move {
  background: none;
  box-shadow: inset 0 0 0 1px var(--accent);
}

.chip::before {
  content: '';
  display: inline-block;
  width: 0.55em;
  height: 0.65em;
  margin-right: 0.4em;
  background: currentColor;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}

.chip:active {
  opacity: 0.7;
}

.chip.missing {
  background: var(--surfaceMuted);
  box-shadow: none;
  color: var(--textMuted);
}

.chip.missing::before {
  display: none;
}

figure img {
  display: block;
  max-width: 100%;
  max-height: 340px;
  border-radius: 16px;
}

figure.placeholder {
  display: grid;
  place-items: center;
  min-height: 160px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surfaceMuted);
  color: var(--textMuted);
  text-align: center;
}

.ProseMirror-focused .ProseMirror-selectednode img,
.ProseMirror-focused .ProseMirror-selectednode.placeholder {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.tiptap .ProseMirror-gapcursor::after {
  border-color: var(--accent);
}
