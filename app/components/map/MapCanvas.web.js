// Importing react-native-maps blanks the web app.
export { default } from './PlainMap';
