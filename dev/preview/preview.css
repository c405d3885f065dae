@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Figtree-ExtraBold;
  src: url('../../assets/fonts/Figtree-ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  font:
    14px system-ui,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#e2e1dc, #24262d);
}

#phone {
  position: relative;
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: hidden;
}

#phone :is(input, textarea) {
  outline: none;
}

/* A multiline TextInput grows with its text on the phone. */
#phone textarea {
  field-sizing: content;
}

#phone * {
  scrollbar-width: none;
}

#panel {
  display: none;
  flex-direction: column;
  gap: 6px;
  width: 260px;
  max-height: 96dvh;
  overflow-y: auto;
}

#panel :is(h1, h2) {
  margin: 10px 0 0;
  font-size: inherit;
}

#panel :is(button, select) {
  padding: 5px;
}

.notification {
  display: grid;
  text-align: left;
  white-space: pre-line;
}

@media (min-width: 760px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 44px;
    box-shadow: 0 0 0 8px #15171c;
  }

  #panel {
    display: flex;
  }
}

.alert-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0006;
}

.alert {
  width: 270px;
  overflow: hidden;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2c2c2e);
  font: 13px Figtree-Regular;
  text-align: center;
}

.alert h2 {
  margin: 18px 16px 4px;
  font: 17px Figtree-SemiBold;
}

.alert p {
  margin: 0 16px 18px;
}

.alert footer {
  display: flex;
}

.alert button {
  flex: 1;
  height: 44px;
  border: 0;
  box-shadow: -0.5px -0.5px #8886;
  background: none;
  color: #0a7aff;
  font: 17px Figtree-Medium;
}

.alert button + button {
  color: #ff3b30;
}
