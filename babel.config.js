module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // .env also holds signing secrets, which the allowlist keeps out of the bundle.
    ['module:react-native-dotenv', { allowlist: ['API_URL', 'GOOGLE_MAPS_API_KEY'], quiet: true }],
    'react-native-worklets/plugin',
  ],
};
