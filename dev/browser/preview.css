/* The app shows focus on the frame of a text field, as the phone does. */
input[role='searchbox'] {
  outline: none;
}

/*
 * A covered screen keeps its layout, as on the phone. The web stack sets `display: none`, under which
 * a virtualized list measures its rows as empty and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

[aria-hidden='true'][style*='display: none'],
[aria-hidden='true'][style*='display: none'] * {
  visibility: hidden !important;
}

.preview {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  width: 100%;
  padding: 20px;
  overflow: auto;
  background: #e4e6e1;
  color: #1d211e;
  font:
    14px system-ui,
    sans-serif;
}

.preview iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 60px);
  border: 10px solid #1d211e;
  border-radius: 40px;
}

.panel {
  display: grid;
  gap: 10px;
  width: 400px;
  max-height: 100%;
  overflow: auto;
}

.panel section {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fff;
}

.panel h2 {
  font-weight: 700;
}

.panel label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

.panel :is(select, button, input:not([type='checkbox'], [type='range'])) {
  padding: 3px 8px;
  border: 1px solid #b9beb7;
  border-radius: 8px;
  background: #fff;
}

.panel pre {
  max-height: 120px;
  overflow: auto;
  white-space: pre-wrap;
  font-size: 12px;
}

.fake-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
  touch-action: none;
  user-select: none;
  font:
    600 11px system-ui,
    sans-serif;
}

.fake-map > * {
  position: absolute;
}

.fake-map-marker {
  translate: -50% -50%;
}

.fake-map-callout {
  z-index: 3;
  translate: -50% calc(-100% - 26px);
  text-align: start;
}

.fake-map-zoom {
  z-index: 4;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 4px;
}

.fake-map-zoom button {
  width: 44px;
  height: 44px;
  border-radius: 12px;
  font-size: 20px;
}
