.embed {
  display: flex;
  align-items: flex-start;
  margin: 0.7em 0;
  margin-inline-end: -12px;
  cursor: default;
  user-select: none;
}

.embed.voiceMemo {
  align-items: center;
}

.embed.ProseMirror-selectednode > :first-child {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.picture,
.memo {
  border: 1px solid var(--hairline);
  border-radius: var(--radius);
  background: var(--embed);
}

.picture {
  width: min(520px, 420px * var(--ratio));
  min-width: 44px;
  min-height: 44px;
  aspect-ratio: var(--ratio);
  overflow: hidden;
}

.picture img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.picture img:not([src]) {
  visibility: hidden;
}

.remove,
.toggle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
}

.remove::after,
.toggle::after {
  content: '';
  width: 14px;
  height: 14px;
}

.remove::after {
  background: var(--soft);
  clip-path: polygon(
    10% 0,
    50% 40%,
    90% 0,
    100% 10%,
    60% 50%,
    100% 90%,
    90% 100%,
    50% 60%,
    10% 100%,
    0 90%,
    40% 50%,
    0 10%
  );
}

/* Time runs left to right in every language. */
.memo {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 520px;
  min-width: 0;
  padding: 8px 14px 8px 8px;
  direction: ltr;
}

.toggle {
  border-radius: var(--radius);
  background: var(--accent);
}

.toggle::after {
  height: 16px;
  background: var(--on-accent);
  clip-path: polygon(12% 0, 100% 50%, 12% 100%);
}

.toggle.playing::after {
  clip-path: polygon(0 0, 35% 0, 35% 100%, 65% 100%, 65% 0, 100% 0, 100% 100%, 0 100%);
}

.wave {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  min-width: 0;
  height: 44px;
  padding: 6px 0;
  cursor: pointer;
}

/* Played bars are thicker too, so that colour is not the only sign. */
.wave i {
  width: 3px;
  min-height: 3px;
  border-radius: 2px;
  background: var(--unplayed);
  transform: scaleX(0.55);
}

.wave .played {
  background: var(--played);
  transform: none;
}

.time {
  min-width: 2.4em;
  color: var(--soft);
  font-size: 0.8em;
  font-variant-numeric: tabular-nums;
  text-align: end;
}
