html {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

html[data-platform='android'] {
  --inset-top: 32px;
  --inset-bottom: 24px;
}

/* A phone with a home button. */
@media (max-height: 670px) {
  html[data-platform] {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A desktop browser reports no insets, so they are set on the element that measures them. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html.font-scaled [data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* Filtering the backdrop draws the bars black on a light screen and white on a dark one. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.8) contrast(100) invert(1);
}

.status-bar {
  top: calc(var(--inset-top) / 2 - 9px);
  left: 0;
  width: 100%;
  height: 20px;
  mask: url(#status-bar-mask);
}

.status-bar-shapes {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  height: 20px;
  pointer-events: none;
  font: 15px Inter-SemiBold;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}

.picker input {
  box-sizing: border-box;
  width: 100%;
  height: 88px;
  margin-bottom: 8px;
  padding: 0 18px;
  border: 0;
  border-radius: 24px;
  font: min(40px, 9.5vw) Inter-SemiBold;
  text-align: center;
}

.picker input[type='date'] {
  font-size: min(26px, 7vw);
}

.picker input::-webkit-calendar-picker-indicator {
  font-size: 22px;
  opacity: 0.6;
  cursor: pointer;
}
