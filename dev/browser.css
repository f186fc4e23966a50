/* On a phone, a multiline TextInput grows with its text. */
textarea {
    field-sizing: content;
    resize: none;
}

/* Chromium's own focus ring has a white halo, which a phone does not draw. */
input:focus-visible {
    outline-style: solid;
}
