@font-face {
  font-family: Barlow-Medium;
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: Barlow-MediumItalic;
  src: url('../../assets/fonts/Barlow-MediumItalic.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: Barlow-Bold;
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}

@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
