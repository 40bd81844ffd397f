.pdf-view {
  --zoom: 1;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  position: absolute;
  scrollbar-width: none;
  touch-action: pan-x pan-y;
}

.pdf-page {
  background: white;
  container-type: inline-size;
  margin-bottom: calc(8px * var(--zoom));
  position: relative;
  width: calc(100% * var(--zoom));
}

.pdf-page canvas {
  height: 100%;
  position: absolute;
  width: 100%;
}

.pdf-page a {
  cursor: pointer;
  position: absolute;
}

/* Transparent text over the drawn page, for selection and for tests. pdf.js sets the properties that it reads. */
.pdf-text {
  height: 100% !important;
  line-height: 1;
  overflow: clip;
  position: absolute;
  width: 100% !important;
}

.pdf-text :is(span, br) {
  color: transparent;
  font-size: calc(var(--font-height) / 1px / var(--page-width) * 100cqw);
  position: absolute;
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1));
  transform-origin: 0 0;
  white-space: pre;
}
