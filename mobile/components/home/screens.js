export { FoundInsuranceSheet } from './FoundInsuranceSheet';
export { HomeEditorScreen } from './HomeEditorScreen';
export { MenuEditorScreen } from './MenuEditorScreen';
export { MoreScreen } from './MoreScreen';
export { SearchScreen } from './SearchScreen';
export { SettingsScreen } from './SettingsScreen';
