@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

.startup-error {
  box-sizing: border-box;
  padding: 64px 20px;
  font: 15px/1.5 Inter-Regular;
  white-space: pre-wrap;
}
