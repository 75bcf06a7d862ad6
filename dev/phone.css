@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-SemiBold;
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

/* For the panel and the stand-in dialogs. The app takes nothing from here. */
:root {
  color-scheme: light dark;
  --desk: light-dark(#d6dee1, #1e2d33);
  --page: light-dark(#f3f6f7, #0b1519);
  --card: light-dark(#fff, #142329);
  --hairline: light-dark(#dae2e5, #263a42);
  --border: light-dark(#76878e, #6f858e);
  --text: light-dark(#14242a, #eaf2f4);
  --secondary: light-dark(#4e6068, #a3b6bd);
  --primary: light-dark(#0a6273, #6ccbdc);
  --on-primary: light-dark(#fff, #06222a);
  --tint: light-dark(#e1f0f2, #15363f);
  --danger: light-dark(#be1e24, #ff9a9d);
  --regular: AtkinsonHyperlegibleNext-Regular, sans-serif;
  --bold: AtkinsonHyperlegibleNext-Bold, sans-serif;
}

html,
body,
#phone {
  height: 100%;
  margin: 0;
}

#phone {
  display: flex;
  overflow: hidden;
  background: var(--page);
}

/* A phone's scroll bars take no room. */
#phone * {
  scrollbar-width: none;
}
