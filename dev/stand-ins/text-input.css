/* A phone's multiline input grows with its text. A browser's has a fixed height of two rows. */
textarea {
  field-sizing: content;
}
