html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scroll bars and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline field on the phone grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * react-native-safe-area-context reads the insets from the padding of an element that uses
 * env(safe-area-inset-*). A page cannot set those variables, so this sets the padding.
 */
.emulated-device body > [style*='safe-area-inset'] {
  padding: var(--safe-area) !important;
}

.emulated-device {
  --safe-area: 47px 0 34px;
}

@media (orientation: landscape) {
  .emulated-device {
    --safe-area: 0 47px 21px;
  }
}

/* A small phone with a home button. */
@media (max-width: 600px) and (max-height: 600px) {
  .emulated-device {
    --safe-area: 20px 0 0;
  }
}

@media (max-width: 600px) and (orientation: landscape) {
  .emulated-device {
    --safe-area: 0;
  }
}

/* A tablet. */
@media (min-width: 600px) and (min-height: 600px) {
  .emulated-device {
    --safe-area: 24px 0 20px;
  }
}

/* A browser scrolls a clipped view to a field that takes the focus while its sheet slides in. A phone does not. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}
