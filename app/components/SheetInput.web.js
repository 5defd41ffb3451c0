// The sheet's own input throws on blur in a browser, which has no keyboard to avoid anyway.
export { TextInput as default } from 'react-native';
