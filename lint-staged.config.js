module.exports = {
  '*.{js,mjs,ts,tsx}': 'eslint --fix',
  '*.{json,md,html,css}': 'prettier --write',
};
