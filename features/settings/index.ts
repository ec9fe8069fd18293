export { AccountLanguageSync } from './account-language';
export { LanguageChoice, ThemeChoice } from './preference-choices';
export { PreferencesProvider } from './preferences-provider';
export { StorageSection } from './storage-section';
export { VersionSection } from './version-section';
