module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations are imported from .sql files.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
