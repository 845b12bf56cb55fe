import { Dimensions } from 'react-native';

/** Emulates the system's text size, which a browser does not have. */
export const applyFontScale = (fontScale: number): void => {
  if (fontScale === 1) return;

  // The rules are in preview.css.
  document.documentElement.classList.add('scaled-text');
  document.documentElement.style.setProperty('--font-scale', `${fontScale}`);

  // React Native for Web builds new dimensions, with a fontScale of 1, on each resize.
  const setFontScale = (): void => {
    Object.assign(Dimensions.get('window'), { fontScale });
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
};
