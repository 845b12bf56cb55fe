import { Dimensions } from 'react-native';

let currentFontScale = 1;

// The first call initializes the dimensions, which would reset an earlier fontScale.
Dimensions.get('window');

// React Native for Web builds new dimensions, with a fontScale of 1, on each resize.
// This listener precedes the app's, so those read the corrected value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Emulates the system's text size, which a browser does not have. */
export const applyFontScale = (fontScale: number): void => {
  if (fontScale === currentFontScale) return;
  currentFontScale = fontScale;
  // The rules are in preview.css.
  document.documentElement.classList.toggle('scaled-text', fontScale !== 1);
  document.documentElement.style.setProperty('--font-scale', `${fontScale}`);
  window.visualViewport?.dispatchEvent(new Event('resize'));
};
