/* On a phone, a multiline TextInput grows with its text. */
textarea {
    field-sizing: content;
    resize: none;
}

/* Chromium's own focus ring has a white halo, which a phone does not draw. */
input:focus-visible {
    outline-style: solid;
}

/* A browser scrolls even hidden overflow to reveal a control, which lifts a sheet off the bottom edge. */
div[style*='overflow: hidden']:has([role='dialog']) {
    overflow: clip !important;
}
