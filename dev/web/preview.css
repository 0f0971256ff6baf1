.preview {
  flex: 1;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
