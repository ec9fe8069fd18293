export { LanguageChoice, ThemeChoice } from './preference-choices';
export { PreferencesProvider } from './preferences-provider';
