@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* A covered screen keeps its size: at zero height FlashList mounts every row and loses its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.pdf {
  flex: 1 1 0;
  min-height: 0;
  overflow-y: auto;
}

.pdf canvas {
  display: block;
  width: 100%;
  margin-bottom: 8px;
}

input[type='date'] {
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid gray;
  border-radius: 14px;
  font: 16px system-ui;
}

video {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
}
