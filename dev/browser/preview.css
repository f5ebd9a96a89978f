/* What a phone does by itself: Korean breaks between words, and inputs draw no focus ring. */
* {
  word-break: keep-all;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
