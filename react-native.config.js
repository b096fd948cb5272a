const isTv = ['1', 'true'].includes(process.env.EXPO_TV);

// The slider has no tvOS pod. Codegen would still register its class, which is then nil at launch.
module.exports = {
  dependencies: isTv ? { '@react-native-community/slider': { platforms: { ios: null } } } : {},
};
