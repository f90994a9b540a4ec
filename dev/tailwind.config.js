// Tailwind reads the configuration in the working directory, which is dev/ for the preview.
module.exports = { ...require('../tailwind.config'), content: ['../src/**/*.{ts,tsx}'] };
