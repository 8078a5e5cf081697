@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone shows neither scroll bars nor a focus ring around text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A dialog moves the focus to its first button, where a phone draws no ring. */
[aria-modal='true'] :focus-visible {
  outline: none;
}
