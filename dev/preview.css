/* A multiline input grows with its text on a phone; a browser needs to be told to. */
textarea {
  field-sizing: content;
}
