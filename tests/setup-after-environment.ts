import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The app's queries resolve on real SQLite, at times that no `act` call can enclose. Tests wait
// for what the user would see instead, so React's warning about that is only noise.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};
