export * from 'react-native-web/dist/cjs/modules/AssetRegistry';
