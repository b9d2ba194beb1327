@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: light-dark(#dde3e6, #000);
}

#root {
  display: flex;
  max-width: 430px;
  height: 100dvh;
  margin: 0 auto;
  overflow: hidden;
}

.date-time-input {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  min-width: 0;
  padding: 8px 14px;
}

.date-time-input input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
}

.date-time-input:focus-within > * {
  text-decoration: underline;
}

.payment-sheet {
  width: 100%;
  max-width: 430px;
  height: 88dvh;
  margin-bottom: 0;
  padding: 0;
  border: 0;
  border-radius: 24px 24px 0 0;
  overflow: hidden;
}

.payment-sheet button {
  width: 100%;
  height: 44px;
  border: 0;
  font: 16px Inter-SemiBold;
}

.payment-sheet iframe {
  width: 100%;
  height: calc(100% - 44px);
  border: 0;
}
