export { Canvas as default } from '@shopify/react-native-skia';
