@font-face {
  font-family: 'Metropolis-Medium';
  src: url('../../src/assets/fonts/Metropolis-Medium.otf');
}

@font-face {
  font-family: 'Metropolis-SemiBold';
  src: url('../../src/assets/fonts/Metropolis-SemiBold.otf');
}

@font-face {
  font-family: 'Metropolis-Bold';
  src: url('../../src/assets/fonts/Metropolis-Bold.otf');
}

@font-face {
  font-family: 'Metropolis-ExtraBold';
  src: url('../../src/assets/fonts/Metropolis-ExtraBold.otf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Text fields draw their own focus state. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, an icon does not shrink beside long text. */
svg {
  flex-shrink: 0;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
